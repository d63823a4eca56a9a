import type { CalendarDay } from '../calendarDay'
import { type Attempt, attemptOf } from '../exams/attempt'
import { readGrade } from '../exams/examDraft'
import { attemptSchema, optionalGrade } from '../exams/examSchema'
import { type InputContext, validate, type Validated } from '../validation'
import type { PlannedExam } from './plannedExam'
import { nextSittingSchema, sittingAfter, unansweredDay } from './sittings'

export type Outcome = 'waiting' | 'part' | 'refused' | 'failed' | 'skipped'

export type SittingDraft = ReturnType<typeof sittingDraftOf>

/** A sitting that the student did not take has no date, and is no attempt. */
type Sitting = Partial<Attempt> & { next: CalendarDay | null }

/** A sitting that is still ahead is proposed as the next one, unless it is the one that the student will not take. */
export function sittingDraftOf(exam: PlannedExam, outcome: Outcome, today: CalendarDay) {
  const date = unansweredDay(exam, today) ?? today
  const next = outcome === 'skipped' ? null : sittingAfter(exam, date)
  return { outcome, part: '', grade: '', lode: false, date, next: next ?? '' }
}

export const asksGrade = (outcome: Outcome) => outcome === 'refused' || outcome === 'part'

const takenSchema = nextSittingSchema.concat(attemptSchema)
const refusedSchema = takenSchema.shape({ grade: optionalGrade.required('missing') })

export function readSitting(draft: SittingDraft, input: InputContext): Validated<Sitting> {
  const { outcome, date } = draft
  const next = draft.next || null
  if (outcome === 'skipped') return validate(nextSittingSchema, { next }, input)
  const attempt = attemptOf({
    date,
    ...(asksGrade(outcome) ? { grade: readGrade(draft.grade), lode: draft.lode } : { grade: null }),
    ...(outcome === 'waiting' && { outcome }),
    ...(outcome === 'part' && { outcome, part: draft.part.trim() })
  })
  return validate(outcome === 'refused' ? refusedSchema : takenSchema, { ...attempt, next }, input)
}
