import isEqual from 'fast-deep-equal'
import { type CalendarDay, compareDays } from '../calendarDay'

export const MAX_ATTEMPTS = 50
export const PART_NAME_MAX_LENGTH = 60

/** These are the outcomes that an attempt's grade alone does not tell. A retake leaves the old result as `replaced`. */
export const STORED_OUTCOMES = ['waiting', 'part', 'replaced'] as const

/** An attempt is a sitting that did not give the exam its result. It enters no statistic. */
export type Attempt = {
  date: CalendarDay
  dateUnknown?: boolean
  grade: number | null
  /** The field is stored only when it is true. */
  lode?: boolean
  outcome?: (typeof STORED_OUTCOMES)[number]
  part?: string
}

export const outcomeOf = ({ outcome, grade }: Attempt) => outcome ?? (grade === null ? 'failed' : 'refused')

export const isWaiting = (attempt: Attempt) => attempt.outcome === 'waiting'

/** Takes only what an attempt stores from an exam or a form, so that equal attempts compare as equal. */
export const attemptOf = ({ date, dateUnknown, grade, lode, outcome, part }: Attempt): Attempt => ({
  date,
  ...(dateUnknown && { dateUnknown }),
  grade,
  ...(lode && { lode }),
  ...(outcome && { outcome }),
  ...(part && { part })
})

export const withoutAttempts = (attempts: readonly Attempt[], removed: readonly Attempt[]) =>
  attempts.filter((attempt) => !removed.some((other) => isEqual(attempt, other)))

/** The result is ordered oldest first. An attempt that is in both lists, as when two tabs note it, counts once. */
export const joinAttempts = (earlier: readonly Attempt[], later: readonly Attempt[]) =>
  [...earlier, ...withoutAttempts(later, earlier)].sort((a, b) => compareDays(a.date, b.date))
