import type { CalendarDay } from '../calendarDay'
import { type Attempt, attemptOf } from '../exams/attempt'
import { readGrade, settleLode } from '../exams/examDraft'
import { attemptSchema, optionalGrade } from '../exams/examSchema'
import { type InputContext, validate, type Validated } from '../validation'
import type { PlannedExam } from './plan'
import { nextSittingSchema, sittingAfter, unansweredDay } from './sittings'

/** How a sitting can end without passing the exam. */
export const OUTCOMES = ['waiting', 'part', 'refused', 'failed', 'skipped'] as const
export type Outcome = (typeof OUTCOMES)[number]

export type SittingDraft = {
  outcome: Outcome | null
  part: string
  grade: string
  lode: boolean
  date: string
  next: string
}

/** A sitting that the student did not take has no date, and is no attempt. */
type Sitting = Partial<Attempt> & { next: CalendarDay | null }

export const sittingDraftOf = (exam: PlannedExam, today: CalendarDay): SittingDraft => ({
  outcome: null,
  part: '',
  grade: '',
  lode: false,
  date: unansweredDay(exam, today) ?? today,
  next: sittingAfter(exam, unansweredDay(exam, today) ?? today) ?? ''
})

/** A sitting that is still ahead is proposed as the next one, unless it is the one that the student will not take. */
export function settleSitting(
  draft: SittingDraft,
  before: SittingDraft,
  initial: SittingDraft
): SittingDraft {
  const proposedFor = ({ outcome }: SittingDraft) => (outcome === 'skipped' ? '' : initial.next)
  const next = draft.next === proposedFor(before) ? proposedFor(draft) : draft.next
  return settleLode({ ...draft, next }, before)
}

export const asksGrade = (outcome: Outcome | null) => outcome === 'refused' || outcome === 'part'

const takenSchema = nextSittingSchema.concat(attemptSchema)
const refusedSchema = takenSchema.shape({ grade: optionalGrade.required('missing') })

/** Reads only the fields that the outcome asks for. */
export function readSitting(draft: SittingDraft, input: InputContext): Validated<Sitting> {
  const { outcome, date } = draft
  const next = draft.next || null
  if (outcome === null || outcome === 'skipped') return validate(nextSittingSchema, { next }, input)
  const attempt = attemptOf({
    date,
    ...(asksGrade(outcome) ? { grade: readGrade(draft.grade), lode: draft.lode } : { grade: null }),
    ...(outcome === 'waiting' && { outcome }),
    ...(outcome === 'part' && { outcome, part: draft.part.trim() })
  })
  return validate(outcome === 'refused' ? refusedSchema : takenSchema, { ...attempt, next }, input)
}
