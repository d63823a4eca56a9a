export type ImportErrorCause =
  | {
      reason:
        'tooLarge' | 'tooManyRows' | 'notUtf8' | 'empty' | 'noTable' | 'noRows' | 'byColumns' | 'garbled'
    }
  | { reason: 'openQuote'; line: number }

export class ImportError extends Error {
  constructor(readonly details: ImportErrorCause) {
    super(details.reason)
  }
}
