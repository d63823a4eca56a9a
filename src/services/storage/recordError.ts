import type { Limit } from '@/domain/limits'

export type Gone = 'examGone' | 'plannedGone' | 'deadlineGone' | 'degreeGone'

type RecordErrorCode =
  | Limit
  | 'writeFailed'
  | 'unreadable'
  | 'versionNotKept'
  | Gone
  | 'linkChanged'
  | 'notesTooLong'
  | 'recordChanged'
  | 'rulesClash'
  | 'otherDegreeOpen'
  | 'lastDegree'

/** This is thrown when a change to the record did not happen. */
export class RecordError extends Error {
  constructor(readonly code: RecordErrorCode) {
    super(code)
  }
}
