import { object } from 'yup'
import { type CalendarDay, compareDays, isCalendarDay } from '../calendarDay'
import { type Attempt, isWaiting, joinAttempts } from '../exams/attempt'
import { memoize } from '../memoize'
import { anyDay } from '../validation'
import type { PlannedExam } from './plannedExam'

export type DatedExam = PlannedExam & { date: CalendarDay }

export const isDated = (exam: PlannedExam): exam is DatedExam => exam.date !== null

export const isDue = (exam: PlannedExam, today: CalendarDay) => isDated(exam) && exam.date <= today

export const awaitedDay = ({ attempts }: PlannedExam) => attempts.find(isWaiting)?.date

const byDate = (planned: readonly PlannedExam[]) =>
  planned.filter(isDated).sort((a, b) => compareDays(a.date, b.date))

/** Those that wait for a result come first, then the dated ones, and then the others in the order of adding. */
export const soonestFirst = memoize((planned: readonly PlannedExam[]): readonly PlannedExam[] => [
  ...new Set([...planned.filter(awaitedDay), ...byDate(planned), ...planned])
])

/** Returns the sittings that have yet to be answered, the oldest first, and then those of the next day that has any. */
export function nearSittings(planned: readonly PlannedExam[], today: CalendarDay) {
  const dated = byDate(planned)
  const nextDay = dated.find(({ date }) => date > today)?.date
  return {
    due: dated.filter(({ date }) => date <= today),
    next: dated.filter(({ date }) => date === nextDay)
  }
}

/** Returns the day of the sitting that the student has taken and not yet given the result of, if it is known. */
export const unansweredDay = (exam: PlannedExam, today: CalendarDay) =>
  awaitedDay(exam) ?? (isDue(exam, today) ? exam.date : null)

export const sittingAfter = ({ date }: PlannedExam, day: CalendarDay) =>
  date !== null && date > day ? date : null

/** Returns the attempts that stay once the student gives a result, which ends the wait for one. */
export const answeredAttempts = ({ attempts }: PlannedExam) =>
  attempts.filter((attempt) => !isWaiting(attempt))

export const withAttempt = (exam: PlannedExam, attempt: Attempt): PlannedExam => ({
  ...exam,
  attempts: joinAttempts(answeredAttempts(exam), [attempt])
})

export const nextSittingSchema = object({
  next: anyDay
    .nullable()
    .defined('invalid')
    .test(
      'later',
      'contradictory',
      (next, { parent }) => !next || !isCalendarDay(parent.date) || next > parent.date
    )
})
