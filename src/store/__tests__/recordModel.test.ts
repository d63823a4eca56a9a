import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { anExam } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { EMPTY_PLAN } from '@/domain/plan'
import { EMPTY_PROFILE } from '@/domain/profile'
import { sumsOf } from '@/domain/statistics'
import { RecordError } from '@/services/storage/recordError'
import { openRecord, reopen } from './openRecord'

const RUNS = 50
const BURSTS_PER_RUN = 150

const operation = fc.record({
  kind: fc.constantFrom(...'add add add edit edit delete delete undo undo profile plan restore'.split(' ')),
  details: anyDetails,
  pick: fc.nat()
})
// The operations of a burst start together, without waiting for one another.
const burst = fc.oneof(
  { weight: 6, arbitrary: fc.array(operation, { minLength: 1, maxLength: 3 }) },
  fc.constantFrom('restart', 'lostStore', 'lostWrites')
)
const scenario = fc.record({
  bursts: fc.array(burst, { minLength: BURSTS_PER_RUN, maxLength: BURSTS_PER_RUN }),
  dice: fc.infiniteStream(fc.noBias(fc.nat(999)))
})

function unreliableDevice(roll) {
  const device = memoryStore()
  const watch = { readFailed: false, writesAfterFailedRead: 0, copyFailed: false, earlierDisks: [] }
  device.wait = async () => {
    for (let ticks = roll() % 8; ticks > 0; ticks--) await null
  }
  device.faultFor = (access) => {
    const luck = roll()
    if (access === 'read') return luck < 2 && (watch.readFailed = true) && 'drop'
    if (watch.readFailed) watch.writesAfterFailedRead += 1
    watch.earlierDisks = [...watch.earlierDisks.slice(-30), device.disk]
    return (luck < 60 && 'refuse') || (luck < 120 && 'cache')
  }
  device.copy.failsAt = (access) => access === 'write' && roll() < 40 && (watch.copyFailed = true)
  return { device, watch }
}

/** Starts an operation. The model, plain values, follows only if the store confirms it. */
async function perform({ kind, details, pick }, record, model) {
  const id = model.exams[pick % model.exams.length]?.id
  if (kind === 'add') {
    const exam = { ...details, name: `${model.nextId++} ${details.name}` }
    await record.addExam(exam.name, exam)
    model.exams.push({ id: exam.name, ...exam })
  } else if (kind === 'edit') {
    const changes = { inAverage: undefined, ...details, name: id }
    await record.editExam(id, changes)
    model.exams = model.exams.map((exam) => (exam.id === id ? { ...exam, ...changes } : exam))
  } else if (kind === 'delete') {
    await record.deleteExam(id)
    const index = model.exams.findIndex((exam) => exam.id === id)
    model.deleted[id] = { index, exam: model.exams.splice(index, 1)[0] }
  } else if (kind === 'undo') {
    const step = record.state().undoSteps.at(-1)
    if (!step || !(await record.undo(step))) return
    const { index, exam } = model.deleted[step.subject.id]
    model.exams.splice(index, 0, exam)
  } else if (kind === 'profile') {
    await record.saveProfile({ firstName: details.name })
    model.firstName = details.name
  } else if (kind === 'plan') {
    await record.updatePlan((plan) => ({ ...plan, goal: 66 + details.credits }))
    model.goal = 66 + details.credits
  } else {
    const restored = { exams: [anExam(details)], firstName: details.date, goal: 100 + details.courseYear }
    await record.restoreBackup({
      createdAt: '2026-01-01T00:00:00.000Z',
      exams: [...restored.exams],
      profile: { ...EMPTY_PROFILE, firstName: restored.firstName },
      plan: { ...EMPTY_PLAN, goal: restored.goal }
    })
    Object.assign(model, restored)
    return 'restored'
  }
}

function plainSums(exams) {
  const total = (valueOf, among = exams) => among.reduce((sum, exam) => sum + valueOf(exam), 0)
  const averaged = exams.filter((exam) => exam.grade && exam.inAverage !== false)
  return {
    takenCount: exams.length,
    inAverageCount: averaged.length,
    lodeCount: total((exam) => (exam.lode ? 1 : 0)),
    totalCredits: total((exam) => exam.credits),
    averagedCredits: total((exam) => exam.credits, averaged),
    gradeSum: total((exam) => exam.grade, averaged),
    weightedSum: total((exam) => exam.grade * exam.credits, averaged)
  }
}

const withoutTimestamps = (exams) => exams.map(({ createdAt, updatedAt, ...exam }) => exam)

const valuesIn = ({ exams, profile, plan }) => ({
  exams: withoutTimestamps(exams),
  firstName: profile.firstName,
  goal: plan.goal
})

/** What a start would find if nothing failed. */
async function onDisk(device, { withCopy }) {
  const clone = memoryStore(Object.fromEntries(device.disk))
  if (withCopy) clone.copy.disk = new Map(device.copy.disk)
  return valuesIn((await openRecord(clone)).state())
}

/** Losses are survivable while the second copy has kept up, which the model does not take on trust. */
function lose(what, device, watch, roll) {
  if (what === 'restart' || watch.copyFailed) return 'restart'
  device.disk =
    what === 'lostStore' ? new Map() : (watch.earlierDisks[roll() % watch.earlierDisks.length] ?? device.disk)
  return what
}

test('over unreliable storage, the record holds exactly what was confirmed', async () => {
  const outcomes = {
    confirmed: 0,
    restored: 0,
    writeFailed: 0,
    unreadable: 0,
    examGone: 0,
    restart: 0,
    lostStore: 0,
    lostWrites: 0
  }

  await fc.assert(
    fc.asyncProperty(scenario, async ({ bursts, dice }) => {
      const roll = () => dice.next().value
      const { device, watch } = unreliableDevice(roll)
      const model = { exams: [], firstName: null, goal: null, nextId: 0, deleted: {} }
      let record = await openRecord(device)
      let storeIsWhole = true

      for (const operations of bursts) {
        if (typeof operations === 'string') {
          const loss = lose(operations, device, watch, roll)
          const copyHadFailed = watch.copyFailed
          Object.assign(watch, { readFailed: false, copyFailed: false })
          record = await reopen(device)
          // A start that cannot read the store cannot bring the copy up to date either.
          if (watch.readFailed) watch.copyFailed ||= copyHadFailed
          if (watch.copyFailed) watch.earlierDisks = []
          storeIsWhole &&= loss === 'restart'
          outcomes[loss] += 1
        } else {
          for (const { value, reason } of await Promise.allSettled(
            operations.map((each) => perform(each, record, model))
          )) {
            if (reason && !(reason instanceof RecordError)) throw reason
            outcomes[reason?.code ?? value ?? 'confirmed'] += 1
          }
        }

        const expected = {
          exams: withoutTimestamps(model.exams),
          firstName: model.firstName,
          goal: model.goal
        }
        if (!watch.readFailed) {
          expect(valuesIn(record.state())).toEqual(expected)
          expect(sumsOf(record.state().exams)).toEqual(plainSums(model.exams))
        }
        expect(await onDisk(device, { withCopy: !storeIsWhole })).toEqual(expected)
        expect(watch.writesAfterFailedRead).toBe(0)
      }
    }),
    { ...SEEDED, numRuns: RUNS, endOnFailure: true }
  )

  expect(Object.values(outcomes).reduce((sum, count) => sum + count)).toBeGreaterThan(10_000)
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(100)
})
