import type { Limit } from '@/domain/limits'

type RecordErrorCode = Limit | 'writeFailed' | 'unreadable' | 'examGone' | 'plannedGone' | 'rulesClash'

/** A change to the record did not happen. */
export class RecordError extends Error {
  constructor(readonly code: RecordErrorCode) {
    super(code)
  }
}
