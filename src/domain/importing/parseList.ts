import { dayOf } from '../calendarDay'
import type { Answers } from './answers'
import { applyAnswers, type ParsedList } from './apply/applyAnswers'
import type { ListContext } from './apply/fillIn'
import { guessColumns } from './guess/guessColumns'
import { tableFromText } from './read/tableFromText'

export type Progress = { done: number; total: number }

export async function parseList(
  text: string,
  answers: Answers,
  context: ListContext,
  onProgress?: (progress: Progress) => Promise<void>
): Promise<ParsedList> {
  const table = tableFromText(text, answers, dayOf(context.now))
  const batches = applyAnswers(table, guessColumns(table, answers.columns), answers, context)
  let batch = batches.next()
  for (; !batch.done; batch = batches.next()) await onProgress?.(batch.value)
  return batch.value
}
