import { type Answers, isOpen } from '../answers'
import type { ParsedList } from './applyAnswers'

/** A student corrects this many rows sooner than the text. */
const FEW_ROWS = 3

/**
 * - `asking`: a question about the list is open.
 * - `waiting`: values for `unfilled` must be accepted or given.
 * - `hopeless`: many rows and not one valid, which takes one message and not a card for each.
 */
export function listState(list: ParsedList, answers: Answers) {
  if (list.questions.some((question) => isOpen(question, answers))) return 'asking'
  if (list.unfilled.length > 0) return 'waiting'
  return list.valid.length + list.toCheck.length === 0 && list.invalid.length > FEW_ROWS
    ? 'hopeless'
    : 'ready'
}

export type ListState = ReturnType<typeof listState>
