import type { Exam, ExamDetails, ExamScore } from './exam'

/** Saving only what was edited leaves alone what another browser tab changed meanwhile. */
export function changedFields<Value extends object>(before: Value, after: Value): Partial<Value> {
  const changes: Partial<Value> = {}
  for (const field in after) if (after[field] !== before[field]) changes[field] = after[field]
  return changes
}

/** The parts of a result are only valid together, so they change together. */
export function examChanges(before: ExamDetails, after: ExamDetails): Partial<ExamDetails> {
  const changes = changedFields(before, after)
  const { resultKind, grade, lode, inAverage } = after
  const result = { resultKind, grade, lode, inAverage }
  return Object.keys(result).some((field) => field in changes) ? { ...changes, ...result } : changes
}

/** The record as it would be with the exam of this id added or changed or, for null, deleted. */
export function recordWith(
  exams: readonly Exam[],
  id: string,
  score: ExamScore | null
): (ExamScore & { id: string })[] {
  const others = exams.filter((exam) => exam.id !== id)
  return score ? [...others, { ...score, id }] : others
}
