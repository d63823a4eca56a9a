import type { ErrorCode } from '../validation'
import type { Column } from './spellings'

export type RowError = { column: Column; problem: ErrorCode } | { column: null; problem: 'extraCells' }

export type ImportErrorCause =
  | { reason: 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'empty' | 'noHeader' | 'noRows' }
  | { reason: 'missingColumns'; columns: Column[] }
  | { reason: 'rivalColumns'; column: Column; titles: [string, string] }
  | { reason: 'openQuote'; line: number }
  | { reason: 'monthFirst'; line: number; date: string }
  | { reason: 'noValidRows'; line: number; error: RowError }

/** A whole file cannot be imported. */
export class ImportError extends Error {
  constructor(readonly details: ImportErrorCause) {
    super(details.reason)
  }
}
