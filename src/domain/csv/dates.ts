import { isCalendarDay, joinDay } from '../calendarDay'
import { ImportError } from './refusal'

const TIME = String.raw`(?:(?:T|,?\s+)\d{1,2}[:.]\d{2}(?:[:.]\d{2}(?:[.,]\d+)?)?\s*(?:[AP]M)?\s*(?:Z|UTC|[+-]\d{2}(?::?\d{2})?)?)?`
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})([/.-])(\d{1,2})\2(\d{1,2})${TIME}$`, 'i')
const YEAR_LAST = new RegExp(String.raw`^(\d{1,2})([/.-])(\d{1,2})\2(\d{4}|\d{2})${TIME}$`, 'i')
const LONGEST_DATE = 40

function bothReadings(text: string) {
  const [, first, separator, second, year] = (text.length <= LONGEST_DATE && YEAR_LAST.exec(text)) || []
  if (!first || !second || !year) return null
  // With dashes or dots, 24-02-12 could as well start with its year.
  if (year.length === 2 && separator !== '/') return null
  const fullYear = year.length === 2 ? `20${year}` : year
  return { dayFirst: joinDay(fullYear, second, first), monthFirst: joinDay(fullYear, first, second) }
}

/** Respells a date as `YYYY-MM-DD`. Other text is returned as it is, for the schema to reject. */
export function readDate(text: string): string {
  const [, year, , month, day] = (text.length <= LONGEST_DATE && YEAR_FIRST.exec(text)) || []
  if (year && month && day) return joinDay(year, month, day)
  return bothReadings(text)?.dayFirst ?? text
}

/** In a month-first file, dates such as 02/12/2024 would pass as the wrong day. */
export function refuseMonthFirst(dates: { line: number; date: string }[]) {
  let monthFirstOnly: (typeof dates)[number] | undefined
  for (const entry of dates) {
    const readings = bothReadings(entry.date)
    if (!readings) continue
    const canBeDayFirst = isCalendarDay(readings.dayFirst)
    const canBeMonthFirst = isCalendarDay(readings.monthFirst)
    if (canBeDayFirst && !canBeMonthFirst) return
    if (canBeMonthFirst && !canBeDayFirst) monthFirstOnly ??= entry
  }
  if (monthFirstOnly) throw new ImportError({ reason: 'monthFirst', ...monthFirstOnly })
}
