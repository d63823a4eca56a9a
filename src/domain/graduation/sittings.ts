import { object } from 'yup'
import { type CalendarDay, compareDays, isCalendarDay } from '../calendarDay'
import type { Attempt } from '../exams/attempt'
import { memoize } from '../memoize'
import { anyDay } from '../validation'
import type { PlannedExam } from './plan'

export type DatedExam = PlannedExam & { date: CalendarDay }

export const isDated = (exam: PlannedExam): exam is DatedExam => exam.date !== null

/** Whether the day of its sitting has come. */
export const isDue = (exam: PlannedExam, today: CalendarDay) => isDated(exam) && exam.date <= today

/** Dated exams first, and then the others in the order of adding. */
export const soonestFirst = memoize((planned: readonly PlannedExam[]): readonly PlannedExam[] => [
  ...planned.filter(isDated).sort((a, b) => compareDays(a.date, b.date)),
  ...planned.filter((exam) => !isDated(exam))
])

/** One whose day has come stays the next until the student says how it went. */
export const nextSitting = (planned: readonly PlannedExam[]) => soonestFirst(planned).find(isDated)

/** The day on which the student took the exam, if they speak of it today. */
export const dayTaken = ({ date }: PlannedExam, today: CalendarDay) =>
  date !== null && date < today ? date : today

/** The sitting that is still ahead once the exam has been taken on `day`. */
export const sittingAfter = ({ date }: PlannedExam, day: CalendarDay) =>
  date !== null && date > day ? date : null

/** It replaces an attempt of the same day, so that noting one twice makes one. */
export const withAttempt = (exam: PlannedExam, attempt: Attempt): PlannedExam => ({
  ...exam,
  attempts: [...exam.attempts.filter(({ date }) => date !== attempt.date), attempt].sort((a, b) =>
    compareDays(a.date, b.date)
  )
})

/** The sitting that follows the one on `date`, if the form has that field. */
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
