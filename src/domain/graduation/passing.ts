import type { ExamDraft } from '../exams/examDraft'
import { nameKey } from '../exams/examMatching'
import { memoize } from '../memoize'
import type { Plan, PlannedExam } from './plan'

/** What a planned exam fills in on being passed. Its expected grade is a guess, so the real one is asked for. */
export const passedFields = ({ name, credits, graded }: PlannedExam): Partial<ExamDraft> => ({
  name,
  credits: String(credits),
  resultKind: graded ? 'grade' : 'idoneita'
})

const keyOf = memoize(({ name }: PlannedExam) => nameKey(name))

/** The planned exam whose place a new exam of this name takes: among several, the one that was chosen. */
export function plannedNamesake(planned: readonly PlannedExam[], name: string, chosenId?: string) {
  if (planned.length === 0) return undefined
  const key = nameKey(name)
  const namesakes = planned.filter((exam) => keyOf(exam) === key)
  return namesakes.find(({ id }) => id === chosenId) ?? namesakes[0]
}

/** Release 1.1.0 gave a passed exam the planned one's id, and could leave that in the stored plan. */
export function withoutPassed(plan: Plan, exams: readonly { id: string }[]): Plan {
  if (plan.planned.length === 0) return plan
  const passed = new Set(exams.map(({ id }) => id))
  const planned = plan.planned.filter(({ id }) => !passed.has(id))
  return planned.length < plan.planned.length ? { ...plan, planned } : plan
}
