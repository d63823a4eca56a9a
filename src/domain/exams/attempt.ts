import type { CalendarDay } from '../calendarDay'

export const MAX_ATTEMPTS = 50

/** A sitting that did not pass the exam. `grade` is the one that was refused, if any. It enters no statistic. */
export type Attempt = { date: CalendarDay; grade: number | null }
