type RecordErrorCode =
  'writeFailed' | 'unreadable' | 'tooManyExams' | 'tooManyPlanned' | 'tooManyBytes' | 'examGone'

/** A change to the record did not happen. */
export class RecordError extends Error {
  constructor(readonly code: RecordErrorCode) {
    super(code)
  }
}
