import type { CalendarDay } from '../calendarDay'
import type { ExamDetails } from '../exams/exam'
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

type Saving = {
  name: string
  /** The name that a recorded exam had. Keeping it takes nothing more from the plan. */
  oldName?: string
  /** The planned exam that the student said they passed, under any name but another planned exam's. */
  passedId?: string
  /** Tells namesakes apart. */
  chosenId?: string
}

/** The planned exam whose place an exam takes when it is saved. */
export function placeTaken(planned: readonly PlannedExam[], { name, oldName, passedId, chosenId }: Saving) {
  const passed = planned.find(({ id }) => id === passedId)
  const key = nameKey(name)
  const isNewName = oldName === undefined || nameKey(oldName) !== key
  const namesakes = isNewName ? planned.filter((exam) => keyOf(exam) === key) : []
  return namesakes.find(({ id }) => id === (passedId ?? chosenId)) ?? namesakes[0] ?? passed
}

export type Pass = Pick<ExamDetails, 'credits' | 'date'>

/** A pass with fewer credits than the planned exam is a module. The other credits stay planned, and so does a later sitting. */
export const withPassed = (
  planned: readonly PlannedExam[],
  plannedId: string,
  { credits, date }: Pass
): readonly PlannedExam[] =>
  planned.flatMap((exam) => {
    if (exam.id !== plannedId) return exam
    return credits < exam.credits
      ? { ...exam, credits: exam.credits - credits, date: sittingAfter(exam, date) }
      : []
  })

/** The plan once `passed`, if there is one, has been passed. */
export const planAfterPass = (plan: Plan, passed: PlannedExam | undefined, pass: Pass): Plan =>
  passed ? { ...plan, planned: withPassed(plan.planned, passed.id, pass) } : plan

/** Release 1.1.0 gave a passed exam the planned one's id, and could leave that in the stored plan. */
export function withoutPassed(plan: Plan, exams: readonly { id: string }[]): Plan {
  if (plan.planned.length === 0) return plan
  const passed = new Set(exams.map(({ id }) => id))
  const planned = plan.planned.filter(({ id }) => !passed.has(id))
  return planned.length < plan.planned.length ? { ...plan, planned } : plan
}
