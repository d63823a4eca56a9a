import { courseOf } from '../exams/course'
import { type Course, type Exam, type ExamDetails, isInAverage } from '../exams/exam'
import type { PlannedExam } from './plannedExam'

export type TriedGrade = Pick<PlannedExam, 'grade' | 'lode'>

export const NOT_TRIED: TriedGrade = { grade: null, lode: false }

export const OPEN = { graded: true, ...NOT_TRIED }

export const NO_SITTINGS: Pick<PlannedExam, 'date' | 'notes' | 'attempts'> = {
  date: null,
  notes: null,
  attempts: []
}

export const creditsOf = (exams: readonly { credits: number }[]) =>
  exams.reduce((sum, { credits }) => sum + credits, 0)

/** Returns what is left of an exam once its result is taken away. */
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
