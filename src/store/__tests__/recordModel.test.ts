import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { sumsOf } from '@/domain/statistics'
import { RecordError } from '@/services/storage/recordError'
import { openRecord, reopen } from './openRecord'

const RUNS = 50
const BURSTS_PER_RUN = 150

const operation = fc.record({
  kind: fc.constantFrom('add', 'add', 'add', 'edit', 'edit', 'delete', 'delete', 'undo', 'undo', 'profile'),
  details: anyDetails,
  pick: fc.nat()
})
// The operations of a burst start together, without waiting for one another.
const burst = fc.oneof(
  { weight: 8, arbitrary: fc.array(operation, { minLength: 1, maxLength: 3 }) },
  fc.constant('restart')
)
const scenario = fc.record({
  bursts: fc.array(burst, { minLength: BURSTS_PER_RUN, maxLength: BURSTS_PER_RUN }),
  dice: fc.infiniteStream(fc.noBias(fc.nat(99)))
})

function unreliableDevice(roll) {
  const device = memoryStore()
  const watch = { readFailed: false, writesAfterFailedRead: 0 }
  device.wait = async () => {
    for (let ticks = roll() % 8; ticks > 0; ticks--) await null
  }
  device.faultFor = (access) => {
    const luck = roll()
    if (access === 'read') return luck < 2 && (watch.readFailed = true) && 'drop'
    if (watch.readFailed) watch.writesAfterFailedRead += 1
    return (luck < 12 && 'refuse') || (luck < 24 && 'cache')
  }
  return { device, watch }
}

/** Starts an operation. The model, a plain list, follows only if the store confirms it. */
async function perform({ kind, details, pick }, record, model) {
  const id = model.exams[pick % model.exams.length]?.id
  if (kind === 'add') {
    const newId = `exam-${model.nextId++}`
    await record.addExam(newId, details)
    model.exams.push({ id: newId, ...details })
  } else if (kind === 'edit') {
    await record.editExam(id, details)
    model.exams = model.exams.map((exam) => (exam.id === id ? { id, ...details } : exam))
  } else if (kind === 'delete') {
    await record.deleteExam(id)
    const index = model.exams.findIndex((exam) => exam.id === id)
    model.deleted = { index, exam: model.exams.splice(index, 1)[0] }
  } else if (kind === 'undo') {
    const offer = record.state().undoOffer
    if (offer && (await record.undoDeletion(offer)))
      model.exams.splice(model.deleted.index, 0, model.deleted.exam)
  } else {
    await record.saveProfile({ firstName: details.name })
    model.firstName = details.name
  }
}

function plainSums(exams) {
  const total = (valueOf) => exams.reduce((sum, exam) => sum + valueOf(exam), 0)
  return {
    takenCount: exams.length,
    inAverageCount: total((exam) => (exam.grade ? 1 : 0)),
    lodeCount: total((exam) => (exam.lode ? 1 : 0)),
    totalCredits: total((exam) => exam.credits),
    averagedCredits: total((exam) => (exam.grade ? exam.credits : 0)),
    gradeSum: total((exam) => exam.grade ?? 0),
    weightedSum: total((exam) => (exam.grade ?? 0) * exam.credits)
  }
}

const withoutTimestamps = (exams) => JSON.stringify(exams.map(({ createdAt, updatedAt, ...exam }) => exam))

test('over unreliable storage, the record holds exactly what was confirmed', async () => {
  const outcomes = { confirmed: 0, writeFailed: 0, unreadable: 0, examGone: 0, restart: 0 }

  await fc.assert(
    fc.asyncProperty(scenario, async ({ bursts, dice }) => {
      const { device, watch } = unreliableDevice(() => dice.next().value)
      const model = { exams: [], firstName: null, nextId: 0 }
      let record = await openRecord(device)
      let openedBlind = record.state().storageStatus.unreadable.includes('exams')

      for (const operations of bursts) {
        if (operations === 'restart') {
          watch.readFailed = false
          record = await reopen(device)
          openedBlind = record.state().storageStatus.unreadable.includes('exams')
          outcomes.restart += 1
        } else {
          for (const { reason } of await Promise.allSettled(
            operations.map((each) => perform(each, record, model))
          )) {
            if (reason && !(reason instanceof RecordError)) throw reason
            outcomes[reason?.code ?? 'confirmed'] += 1
          }
        }

        const onScreen = openedBlind ? [] : model.exams
        expect(withoutTimestamps(record.state().exams)).toBe(withoutTimestamps(onScreen))
        expect(sumsOf(record.state().exams)).toEqual(plainSums(onScreen))
        expect(withoutTimestamps(JSON.parse(device.disk.get('exams:v1') ?? '[]'))).toBe(
          withoutTimestamps(model.exams)
        )
        expect(JSON.parse(device.disk.get('profile:v1') ?? '{}').firstName ?? null).toBe(model.firstName)
        expect(watch.writesAfterFailedRead).toBe(0)
      }
    }),
    { ...SEEDED, numRuns: RUNS, endOnFailure: true }
  )

  expect(Object.values(outcomes).reduce((sum, count) => sum + count)).toBeGreaterThan(10_000)
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(100)
})
