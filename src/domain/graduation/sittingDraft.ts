import type { CalendarDay } from '../calendarDay'
import { GRADE_RANGE } from '../exams/exam'
import { readWholeNumber } from '../text'
import { type InputContext, pastDay, validate, type Validated, wholeNumber } from '../validation'
import type { PlannedExam } from './plan'
import { dayTaken, nextSittingSchema, sittingAfter } from './sittings'

/** How a sitting can end without passing the exam. */
export type Outcome = 'failed' | 'refused' | 'skipped'

export type SittingDraft = { outcome: Outcome | null; grade: string; date: string; next: string }

/** One that the student did not take has no date, and is no attempt. */
type Sitting = { date?: CalendarDay; grade?: number; next: CalendarDay | null }

export const sittingDraftOf = (exam: PlannedExam, today: CalendarDay): SittingDraft => ({
  outcome: null,
  grade: '',
  date: dayTaken(exam, today),
  next: sittingAfter(exam, today) ?? ''
})

const failedSchema = nextSittingSchema.shape({ date: pastDay })
const refusedSchema = failedSchema.shape({ grade: wholeNumber(GRADE_RANGE).required('missing') })

/** Reads only the fields that the outcome asks for. */
export function readSitting(draft: SittingDraft, input: InputContext): Validated<Sitting> {
  const { outcome, date } = draft
  const next = draft.next || null
  if (outcome === 'failed') return validate(failedSchema, { date, next }, input)
  if (outcome === 'refused')
    return validate(refusedSchema, { date, grade: readWholeNumber(draft.grade), next }, input)
  return validate(nextSittingSchema, { next }, input)
}
