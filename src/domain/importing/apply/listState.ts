import { type Answers, isOpen } from '../answers'
import type { ParsedList } from './applyAnswers'

/** A student corrects this many rows sooner than the text. */
const FEW_ROWS = 3

/** A list is `hopeless` if it has many rows and not one is valid, which takes one message and not a card for each. */
export function listState(list: ParsedList, answers: Answers) {
  if (list.questions.some((question) => isOpen(question, answers))) return 'asking'
  if (list.unfilled.length > 0) return 'waiting'
  return list.valid.length + list.toCheck.length === 0 && list.invalid.length > FEW_ROWS
    ? 'hopeless'
    : 'ready'
}

export type ListState = ReturnType<typeof listState>
