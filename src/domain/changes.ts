import type { ExamDetails } from './exam'

/** Saving only what was edited leaves alone what another browser tab changed meanwhile. */
export function changedFields<Value extends object>(before: Value, after: Value): Partial<Value> {
  const changes: Partial<Value> = {}
  for (const field in after) if (after[field] !== before[field]) changes[field] = after[field]
  return changes
}

/** Kind, grade and lode are only valid together, so they change together. */
export function examChanges(before: ExamDetails, after: ExamDetails): Partial<ExamDetails> {
  const changes = changedFields(before, after)
  const { resultKind, grade, lode } = after
  const resultChanged = 'resultKind' in changes || 'grade' in changes || 'lode' in changes
  return resultChanged ? { ...changes, resultKind, grade, lode } : changes
}
