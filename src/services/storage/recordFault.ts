type FaultCode = 'writeFailed' | 'unreadable' | 'tooManyExams' | 'tooManyBytes' | 'examGone'

/** A change to the record did not happen. */
export class RecordFault extends Error {
  constructor(readonly code: FaultCode) {
    super(code)
  }
}
