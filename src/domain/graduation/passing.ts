import type { CalendarDay } from '../calendarDay'
import { CREDITS_RANGE, type Exam } from '../exams/exam'
import type { ExamDraft } from '../exams/examDraft'
import { nameKey } from '../exams/examMatching'
import { memoize } from '../memoize'
import { remainderOf, stillOwed } from './modules'
import type { ExamLists, Plan, PlannedExam } from './plan'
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
  /** A recorded exam before its edit. Keeping its name takes no other exam from the plan. */
  old?: Pick<Exam, 'id' | 'name'>
  /** The planned exam that the student said they passed, under any name but another planned exam's. */
  passedId?: string
  /** Tells namesakes apart. */
  chosenId?: string
}

function plannedFor(planned: readonly PlannedExam[], { name, old, passedId, chosenId }: Saving) {
  const key = nameKey(name)
  const isNewName = !old || nameKey(old.name) !== key
  const namesakes = isNewName ? planned.filter((exam) => keyOf(exam) === key) : []
  const passed = planned.find(({ id }) => id === passedId) ?? (old && remainderOf(planned, old.id))
  return namesakes.find(({ id }) => id === (passed?.id ?? chosenId)) ?? namesakes[0] ?? passed
}

/** The planned exam whose place an exam takes when it is saved, with all the credits that are owed of it. */
export function placeTaken({ exams, planned }: ExamLists, saving: Saving) {
  const exam = plannedFor(planned, saving)
  return exam && stillOwed(exam, exams, saving.old?.id)
}

/** Until the student sets the date, it follows the name to that planned exam's sitting, once this has come. */
export function withSittingDate(
  draft: ExamDraft,
  before: ExamDraft,
  { planned, today, usualDate }: { planned: readonly PlannedExam[]; today: CalendarDay; usualDate: string }
): ExamDraft {
  function dateFor({ name }: ExamDraft) {
    const exam = plannedFor(planned, { name })
    return exam && isDue(exam, today) ? dayTaken(exam, today) : usualDate
  }
  const follows = draft.name !== before.name && draft.date === before.date && draft.date === dateFor(before)
  return follows ? { ...draft, date: dateFor(draft) } : draft
}

export type Pass = Pick<Exam, 'id' | 'credits' | 'date'>

/** Whether a pass leaves nothing of the planned exam. */
export const isEndedBy = (
  passed: PlannedExam | undefined,
  pass: Pick<Pass, 'credits'>
): passed is PlannedExam => !!passed && pass.credits >= passed.credits

/** An attempt of the pass's own day was that sitting, and has turned out otherwise. */
export function attemptsKept(passed: PlannedExam | undefined, pass: Pass): Pick<Exam, 'attempts'> {
  const attempts = isEndedBy(passed, pass) ? passed.attempts.filter(({ date }) => date !== pass.date) : []
  return attempts.length > 0 ? { attempts } : {}
}

/** After a module, the other credits stay planned, and so does a later sitting. */
export const withPassed = (
  planned: readonly PlannedExam[],
  passed: PlannedExam,
  pass: Pass
): readonly PlannedExam[] =>
  planned.flatMap((exam) => {
    if (exam.id !== passed.id) return exam
    const credits = Math.min(passed.credits - pass.credits, CREDITS_RANGE.max)
    const modules = [...(passed.modules ?? []), { id: pass.id, credits: pass.credits }]
    return credits > 0 ? { ...exam, credits, date: sittingAfter(exam, pass.date), modules } : []
  })

/** The plan once `passed`, if there is one, has been passed. */
export const planAfterPass = (plan: Plan, passed: PlannedExam | undefined, pass: Pass): Plan =>
  passed ? { ...plan, planned: withPassed(plan.planned, passed, pass) } : plan
