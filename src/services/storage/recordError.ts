import type { en } from '@/languages/en'

type RecordErrorCode = keyof typeof en.recordError

export type Gone = Extract<RecordErrorCode, `${string}Gone`>

/** This is thrown when a change to the record did not happen. Its code names the text that says why. */
export class RecordError extends Error {
  constructor(readonly code: RecordErrorCode) {
    super(code)
  }
}
