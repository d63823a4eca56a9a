import type { Answers } from './answers'
import { applyAnswers, type ParsedList, type ListContext } from './applyAnswers'
import { guessColumns } from './guessColumns'
import { readTable } from './readTable'

export type Progress = { done: number; total: number }

/** Reads, guesses and applies, or throws an `ImportError`. `onProgress` is awaited between batches of rows. */
export async function readList(
  text: string,
  answers: Answers,
  context: ListContext,
  onProgress?: (progress: Progress) => Promise<void>
): Promise<ParsedList> {
  const table = readTable(text, answers.quotes)
  const batches = applyAnswers(table, guessColumns(table, answers.columns), answers, context)
  let batch = batches.next()
  for (; !batch.done; batch = batches.next()) await onProgress?.(batch.value)
  return batch.value
}
