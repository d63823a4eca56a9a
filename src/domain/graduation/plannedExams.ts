import type { Plan, PlannedExam } from './plan'

export type Expectation = Pick<PlannedExam, 'graded' | 'grade' | 'lode'>

export const OPEN: Expectation = { graded: true, grade: null, lode: false }

export const creditsOf = (exams: readonly { credits: number }[]) =>
  exams.reduce((sum, { credits }) => sum + credits, 0)

export const withoutPlanned = (plan: Plan, id: string): Plan => ({
  ...plan,
  planned: plan.planned.filter((exam) => exam.id !== id)
})
