/** A day is `YYYY-MM-DD`. It never passes through UTC, so it reads the same in every time zone and sorts as text. */
export type CalendarDay = string

export const EARLIEST_DAY = '1950-01-01'
/** This is the limit for days that may lie ahead, such as a sitting or a deadline. */
export const LAST_DAY = '2099-12-31'

/** This is what a date field holds while its text is no day, such as 31/02. An empty one would pass for "no date". */
export const UNREADABLE_DAY = '?'

const DAY_MS = 24 * 60 * 60 * 1000

const DAY_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/
const SHORTEST_MONTH = 28

const twoDigits = (part: number | string) => String(part).padStart(2, '0')

export const joinDay = (year: number | string, month: number | string, day: number | string): CalendarDay =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`

export const dayOf = (date: Date) => joinDay(date.getFullYear(), date.getMonth() + 1, date.getDate())

/** Returns local noon, which no change of clocks moves into another day. */
export const noonOf = (day: CalendarDay) =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12)

export function isCalendarDay(value: unknown): value is CalendarDay {
  if (typeof value !== 'string' || !DAY_PATTERN.test(value)) return false
  const day = Number(value.slice(8))
  // In UTC every day exists, while Samoa's clocks skipped 2011-12-30.
  return day <= SHORTEST_MONTH || new Date(value).getUTCDate() === day
}

export const dayAfter = (day: CalendarDay) => dayOf(new Date(noonOf(day).getTime() + DAY_MS))

/** It counts in UTC, where every day has 24 hours, and is negative if `to` comes first. */
export const daysBetween = (from: CalendarDay, to: CalendarDay) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS

export const compareDays = (a: CalendarDay, b: CalendarDay) => (a === b ? 0 : a < b ? -1 : 1)
