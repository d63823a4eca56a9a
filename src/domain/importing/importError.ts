export type ImportErrorCause =
  | {
      reason:
        'tooLarge' | 'tooManyRows' | 'notUtf8' | 'empty' | 'noTable' | 'noRows' | 'byColumns' | 'garbled'
    }
  | { reason: 'openQuote'; line: number }

/** A whole list cannot be imported. */
export class ImportError extends Error {
  constructor(readonly details: ImportErrorCause) {
    super(details.reason)
  }
}
