import type { Exam } from '../exams/exam'
import { partialDetails } from '../exams/examDraft'
import type { PlannedExam } from '../planned/plannedExam'
import type { Plan } from './plan'

export const isTried = ({ graded, grade }: PlannedExam) => graded && grade !== null

const BLANK_EXAM = { ...partialDetails({}), createdAt: '', updatedAt: '' }

/** Counts each tried grade as a pass. Such a pass has no date, so it bears on no deadline. */
export function withTriedGrades(exams: readonly Exam[], plan: Plan): { exams: readonly Exam[]; plan: Plan } {
  const passed = plan.planned
    .filter(isTried)
    .map(({ id, name, credits, grade, lode }) => ({ ...BLANK_EXAM, id, name, credits, grade, lode }))
  return {
    exams: [...exams, ...passed],
    plan: { ...plan, planned: plan.planned.filter((exam) => !isTried(exam)), deadlines: [] }
  }
}
