import type { CalendarDay } from '../calendarDay'
import type { Attempt } from '../exams/attempt'
import { courseOf } from '../exams/course'
import { type Course, type Exam, type ExamDetails, isInAverage } from '../exams/exam'

export const MAX_PLANNED = 200

/** These are the course fields that planning an exam asks for. The others are known once it has been in the Exam Form. */
export const PLANNED_COURSE_FIELDS = ['name', 'credits', 'notes'] as const

/** This is an exam still to take. `grade` is the one tried on What if, and counts nowhere else. */
export type PlannedExam = Partial<Course> &
  Pick<Course, (typeof PLANNED_COURSE_FIELDS)[number]> & {
    id: string
    /** Tells whether its result will enter the means. */
    graded: boolean
    grade: number | null
    lode: boolean
    date: CalendarDay | null
    attempts: readonly Attempt[]
  }

/** These are the recorded exams and the planned ones, which saving an exam changes together. */
export type ExamLists = { exams: readonly Exam[]; planned: readonly PlannedExam[] }

export const NOT_TRIED: Pick<PlannedExam, 'grade' | 'lode'> = { grade: null, lode: false }

export const OPEN = { graded: true, ...NOT_TRIED }

export const NO_SITTINGS: Pick<PlannedExam, 'date' | 'notes' | 'attempts'> = {
  date: null,
  notes: null,
  attempts: []
}

export const creditsOf = (exams: readonly { credits: number }[]) =>
  exams.reduce((sum, { credits }) => sum + credits, 0)

export const plannedFrom = (id: string, exam: ExamDetails & Pick<Exam, 'attempts'>): PlannedExam => ({
  id,
  ...courseOf(exam),
  ...OPEN,
  graded: isInAverage(exam),
  date: null,
  attempts: exam.attempts ?? []
})

/**
 * Returns what is known of the course of an exam to take. The kind of result that it once had holds only while it agrees with
 * `graded`, which the student may have changed since. One without a grade stays out of the means if it gets
 * a grade after all, and replaces no graded exam if it is recognised.
 */
export function plannedCourse(exam: PlannedExam): Partial<Course> {
  const course = courseOf(exam)
  const { resultKind, inAverage, replacesUngraded, ...rest } = course
  const agrees = resultKind && exam.graded === (resultKind === 'grade' && inAverage !== false)
  const known: Partial<Course> = agrees ? course : { ...rest, resultKind: exam.graded ? 'grade' : 'idoneita' }
  if (exam.graded) return known
  return {
    ...known,
    inAverage: false,
    ...(known.resultKind !== 'riconosciuto' && { replacesUngraded: true })
  }
}
