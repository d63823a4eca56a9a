import type { CalendarDay } from '../calendarDay'
import { CREDITS_RANGE, type Exam, type ExamDetails } from '../exams/exam'
import type { ExamDraft } from '../exams/examDraft'
import { nameKey } from '../exams/examMatching'
import { memoize } from '../memoize'
import type { Plan, PlannedExam } from './plan'
import { dayTaken, isDue, sittingAfter } from './sittings'

/** What a planned exam fills in on being passed. Its expected grade is a guess, so the real one is asked for. */
export function passedFields(exam: PlannedExam, today: CalendarDay): Partial<ExamDraft> {
  const { name, credits, graded, notes, courseYear, examType } = exam
  return {
    name,
    credits: String(credits),
    resultKind: graded ? 'grade' : 'idoneita',
    ...(isDue(exam, today) && { date: dayTaken(exam, today) }),
    ...(notes !== null && { notes }),
    ...(courseYear && { courseYear }),
    ...(examType && { examType })
  }
}

const keyOf = memoize(({ name }: PlannedExam) => nameKey(name))

type Recorded = Pick<ExamDetails, 'name' | 'credits'>

/** For a recorded module, its planned remainder with the module's credits put back, so that it can be passed afresh. */
export function wholeOf(planned: readonly PlannedExam[], module: Recorded): PlannedExam | undefined {
  const remainder = planned.find((exam) => exam.isRemainder && keyOf(exam) === nameKey(module.name))
  return remainder && { ...remainder, credits: remainder.credits + module.credits }
}

type Saving = {
  name: string
  /** A recorded exam before its edit. Keeping its name takes no other exam from the plan. */
  old?: Recorded
  /** The planned exam that the student said they passed, under any name but another planned exam's. */
  passedId?: string
  /** Tells namesakes apart. */
  chosenId?: string
}

/** The planned exam whose place an exam takes when it is saved. */
export function placeTaken(planned: readonly PlannedExam[], { name, old, passedId, chosenId }: Saving) {
  const passed = planned.find(({ id }) => id === passedId)
  const key = nameKey(name)
  if (old && nameKey(old.name) === key) return passed && !passed.isRemainder ? passed : wholeOf(planned, old)
  const namesakes = planned.filter((exam) => keyOf(exam) === key)
  return namesakes.find(({ id }) => id === (passedId ?? chosenId)) ?? namesakes[0] ?? passed
}

/** Until the student sets the date, it follows the name to that planned exam's sitting, once this has come. */
export function withSittingDate(
  draft: ExamDraft,
  before: ExamDraft,
  { planned, today, usualDate }: { planned: readonly PlannedExam[]; today: CalendarDay; usualDate: string }
): ExamDraft {
  function dateFor({ name }: ExamDraft) {
    const exam = placeTaken(planned, { name })
    return exam && isDue(exam, today) ? dayTaken(exam, today) : usualDate
  }
  const follows = draft.name !== before.name && draft.date === before.date && draft.date === dateFor(before)
  return follows ? { ...draft, date: dateFor(draft) } : draft
}

export type Pass = Pick<ExamDetails, 'credits' | 'date'>

/** Whether a pass leaves nothing of the planned exam. */
export const isEndedBy = (passed: PlannedExam | undefined, pass: Pass): passed is PlannedExam =>
  !!passed && pass.credits >= passed.credits

export const attemptsKept = (passed: PlannedExam | undefined, pass: Pass): Pick<Exam, 'attempts'> =>
  isEndedBy(passed, pass) && passed.attempts.length > 0 ? { attempts: passed.attempts } : {}

/** A pass with fewer credits than the planned exam is a module. The other credits stay planned, and so does a later sitting. */
export const withPassed = (
  planned: readonly PlannedExam[],
  passed: PlannedExam,
  pass: Pass
): readonly PlannedExam[] =>
  planned.flatMap((exam) => {
    if (exam.id !== passed.id) return exam
    const credits = Math.min(passed.credits - pass.credits, CREDITS_RANGE.max)
    return credits > 0 ? { ...exam, credits, date: sittingAfter(exam, pass.date), isRemainder: true } : []
  })

/** The plan once `passed`, if there is one, has been passed. */
export const planAfterPass = (plan: Plan, passed: PlannedExam | undefined, pass: Pass): Plan =>
  passed ? { ...plan, planned: withPassed(plan.planned, passed, pass) } : plan

/** Release 1.1.0 gave a passed exam the planned one's id, and could leave that in the stored plan. */
export function withoutPassed(plan: Plan, exams: readonly { id: string }[]): Plan {
  if (plan.planned.length === 0) return plan
  const passed = new Set(exams.map(({ id }) => id))
  const planned = plan.planned.filter(({ id }) => !passed.has(id))
  return planned.length < plan.planned.length ? { ...plan, planned } : plan
}
