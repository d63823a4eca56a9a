import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { bruteForce } from '@/__tests__/support/bruteForce'
import { anExam, aPlannedExam, IDONEITA, someDetails } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { anyPlan, figuresOf } from '@/__tests__/support/plans'
import { joinDay } from '@/domain/calendarDay'
import { findNamesake } from '@/domain/exams/examMatching'
import { degreeCreditsOf } from '@/domain/graduation/degreeCredits'
import { read } from '@/domain/importing/__tests__/readings'
import { NO_CHOICES } from '@/domain/importing/compare/choices'
import { compareRows } from '@/domain/importing/compare/compareRows'
import { importChange } from '@/domain/importing/compare/importChange'
import { exportExams } from '@/domain/importing/csvExport/exportExams'
import { openRecord, reopen } from './openRecord'

const REQUIRED = 180

// Each course has two spellings that a student would call the same.
const courseName = (course, typed) => (typed ? `corso${course} 1` : `Corso ${course} I`)
const courseOf = ({ name }) => Number(/\d+/.exec(name))

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...'add add add edit rename delete undo plan plan guess unplan pass pass import ungraded fail refuse moveBack'.split(
      ' '
    )
  ),
  pick: fc.nat(),
  course: fc.integer({ min: 10, max: 39 }),
  typed: fc.boolean(),
  credits: fc.constantFrom(3, 6, 6, 9, 9, 12),
  mark: fc.integer({ min: 18, max: 33 })
})

/** 31 stands for 30L, 32 for an idoneità and 33 for a grade that is switched off. */
function detailsOf({ course, typed, credits, mark }) {
  const result = { 31: { grade: 30, lode: true }, 32: IDONEITA, 33: { grade: 25, inAverage: false } }
  return someDetails({ name: courseName(course, typed), credits, ...(result[mark] ?? { grade: mark }) })
}

const dayOf = ({ course }) => joinDay(2025, 1, course - 9)

const creditsIn = (exams) => exams.reduce((sum, { credits }) => sum + credits, 0)
const plannedFor = ({ plan }, course) => plan.planned.filter((exam) => courseOf(exam) === course)

/** Appends a list of one exam, which the student says is neither a recorded nor a planned one that it resembles. */
async function importOne(record, details) {
  const { valid, notPassed } = await read(exportExams([anExam(details)]).slice(1))
  const [{ line }] = valid
  const choices = {
    ...NO_CHOICES,
    decisions: new Map([[line, 'add']]),
    planAnswers: new Map([[line, 'another']])
  }
  await record.importExams((lists, stamp) =>
    importChange(
      { ...choices, mode: 'append', rows: compareRows(valid, lists.exams), notPassed },
      lists,
      stamp
    )
  )
}

/** Takes a step. Resolves to the course that it passed, and with how many credits, if it passed one. */
async function take(record, step, id) {
  const { exams, plan, undoSteps } = record.state()
  const [exam, planned] = [exams, plan.planned].map((list) => list[step.pick % list.length])
  const details = detailsOf(step)
  const { kind, course, credits, mark } = step

  if (kind === 'add') return record.addExam(id, details).then(() => ({ course, credits }))
  if (kind === 'import') return importOne(record, details).then(() => ({ course, credits }))
  if (kind === 'pass' && planned) {
    await record.addExam(id, { ...details, name: planned.name }, planned.id)
    return { course: courseOf(planned), credits }
  }
  if (kind === 'rename' && exam) {
    await record.editExam(exam.id, { name: details.name })
    return courseOf(exam) === course ? undefined : { course, credits: exam.credits, id: exam.id }
  }
  if (kind === 'edit' && exam)
    await record.editExam(exam.id, { inAverage: undefined, ...details, name: exam.name })
  if (kind === 'delete' && exam) await record.deleteExam(exam.id)
  if (kind === 'undo' && undoSteps.length > 0) await record.undoLatest()
  if (kind === 'plan' && plannedFor(record.state(), course).length === 0)
    await record.addPlanned(aPlannedExam({ name: details.name, credits, graded: mark < 32 }))
  if (kind === 'guess' && planned) await record.editPlanned(planned.id, { grade: mark > 30 ? null : mark })
  if (kind === 'unplan' && planned) await record.deletePlanned(planned.id)
  if (kind === 'fail' && planned)
    await record.noteAttempt(planned.id, { date: dayOf(step), grade: null }, '2090-01-01')
  if (kind === 'refuse' && mark <= 30)
    await record.refuseGrade(
      id,
      { ...details, date: dayOf(step) },
      null,
      plannedFor(record.state(), course)[0]?.id
    )
  if (kind === 'moveBack' && exam) await record.moveBack(exam.id, step.typed && exam.grade !== null)
  if (kind === 'ungraded') await record.saveUngradedLeft(credits)
}

test('through a whole degree the credits add up, a pass leaves the plan, and the verdict is a fresh one', async () => {
  const verdicts = new Set()
  await fc.assert(
    fc.asyncProperty(
      anyPlan,
      fc.array(anyStep, { minLength: 90, maxLength: 90 }),
      async (startingPlan, steps) => {
        const device = memoryStore()
        const record = await openRecord(device)
        await record.saveProfile({ requiredCredits: REQUIRED })
        await record.updatePlan((plan) => ({ ...plan, ...startingPlan, planned: [] }))

        for (const [index, step] of steps.entries()) {
          const before = record.state()
          const pass = await take(record, step, `exam ${index}`)
          const { exams, plan } = record.state()

          if (['fail', 'refuse'].includes(step.kind)) expect(exams).toBe(before.exams)
          if (['fail', 'moveBack'].includes(step.kind))
            expect(creditsIn([...exams, ...plan.planned])).toBe(
              creditsIn([...before.exams, ...before.plan.planned])
            )

          const [namesake, twin] = pass ? plannedFor(before, pass.course) : []
          const isDeleted = (module) => !before.exams.some(({ id }) => id === module.id && id !== pass.id)
          const owedAgain = creditsIn(namesake?.modules?.filter(isDeleted) ?? [])
          if (namesake && !twin)
            expect(creditsIn(plannedFor({ plan }, pass.course))).toBe(
              Math.max(0, namesake.credits + owedAgain - pass.credits)
            )
          // A planned row says so whenever its name is recorded too.
          for (const planned of plan.planned)
            expect(!!findNamesake(exams, { name: planned.name, date: '' }, '')).toBe(
              exams.some((exam) => courseOf(exam) === courseOf(planned))
            )

          const { passed, planned, rest, ungraded, surplus } = degreeCreditsOf(exams, plan, REQUIRED)
          expect([passed, planned]).toEqual([creditsIn(exams), creditsIn(plan.planned)])
          expect(passed + planned + rest + ungraded).toBe(
            planned > 0 ? REQUIRED + surplus : Math.max(REQUIRED, passed)
          )

          const stored = (await reopen(device)).state()
          expect([stored.plan, stored.storageStatus.damaged]).toEqual([plan, []])
          const figures = figuresOf(exams, plan, REQUIRED)
          expect(figures).toEqual(
            bruteForce(stored.exams, stored.plan, stored.profile.requiredCredits).figures
          )
          verdicts.add(figures.verdict)
        }
      }
    ),
    { ...SEEDED, numRuns: 6, endOnFailure: true }
  )
  expect([...verdicts]).toEqual(expect.arrayContaining(['average', 'safe', 'lodi', 'short']))
})
