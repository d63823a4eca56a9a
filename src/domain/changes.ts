import { type ExamDetails, RESULT_FIELDS } from './exams/exam'

/**
 * Saving only what was edited leaves alone what another browser tab changed meanwhile.
 * The fields in `together` are only valid as a whole, so one takes the others with it.
 */
export function changedFields<Value extends object>(
  before: Value,
  after: Value,
  together: readonly (keyof Value)[] = []
): Partial<Value> {
  const changes: Partial<Value> = {}
  for (const field in after) if (after[field] !== before[field]) changes[field] = after[field]
  if (together.some((field) => field in changes)) for (const field of together) changes[field] = after[field]
  return changes
}

export const examChanges = (before: ExamDetails, after: ExamDetails) =>
  changedFields(before, after, RESULT_FIELDS)

export const withId = <Item extends { id: string }>(items: readonly Item[], id?: string) =>
  id === undefined ? undefined : items.find((item) => item.id === id)

/** Replaces the item with the same id, or else adds it last, so saving one form twice makes one item. */
export const withItem = <Item extends { id: string }>(items: readonly Item[], item: Item) =>
  items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item]
