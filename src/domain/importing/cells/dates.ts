import { isCalendarDay, joinDay } from '../../calendarDay'
import { fold } from '../../text'
import { monthNamed } from './spellings'

const TIME = String.raw`(?:(?:T|,?\s+(?:(?:alle )?ore |at )?)\d{1,2}[:.]\d{2}(?:[:.]\d{2}(?:[.,]\d+)?)?\s*(?:[AP]M)?\s*(?:Z|UTC|[+-]\d{2}(?::?\d{2})?)?)?`
const WEEKDAY = String.raw`(?:(?:lun|mar|mer|gio|ven|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z']*\.?,? )?`
const DAY = String.raw`(?<day>\d{1,2})(?:[°º]|st|nd|rd|th)?`
const MONTH = String.raw`(?<month>[a-z]{3,9})\.?`

const whole = (pattern: string) => new RegExp(`^${pattern}${TIME}$`, 'i')

const YEAR_FIRST = whole(String.raw`(\d{4})([/.-])(\d{1,2})\2(\d{1,2})`)
const YEAR_LAST = whole(String.raw`(\d{1,2})([/.-])(\d{1,2})\2(\d{4}|\d{2})`)
const WITH_MONTH_NAME = [
  whole(String.raw`${WEEKDAY}${DAY}[ /-]${MONTH},?[ /-]'?(?<year>\d{4}|\d{2})`),
  whole(String.raw`${WEEKDAY}${MONTH} ${DAY},? (?<year>\d{4})`)
]
const LONGEST_DATE = 50

const fullYear = (year: string) => (year.length === 2 ? `20${year}` : year)

function bothReadings(text: string) {
  const parts = text.length <= LONGEST_DATE && YEAR_LAST.exec(text)
  if (!parts) return null
  const [, first = '', separator, second = '', year = ''] = parts
  // With dashes or dots, 24-02-12 could as well start with its year.
  if (year.length === 2 && separator !== '/') return null
  return {
    dayFirst: joinDay(fullYear(year), second, first),
    monthFirst: joinDay(fullYear(year), first, second)
  }
}

function readMonthName(text: string) {
  for (const pattern of WITH_MONTH_NAME) {
    const { day, month = '', year } = pattern.exec(fold(text))?.groups ?? {}
    const number = monthNamed(month)
    if (day && number && year) return joinDay(fullYear(year), number, day)
  }
}

/** Respells a date as `YYYY-MM-DD`, which may be a day that does not exist. It gives undefined for any other text. */
export function readDate(text: string, order: 'dayFirst' | 'monthFirst' = 'dayFirst') {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return text
  if (text.length > LONGEST_DATE || !/\d/.test(text)) return undefined
  const [, year, , month, day] = YEAR_FIRST.exec(text) ?? []
  if (year && month && day) return joinDay(year, month, day)
  return bothReadings(text)?.[order] ?? readMonthName(text)
}

/** In a month-first list, a date such as 02/12/2024 would pass as the wrong day. */
export function dateOrderQuestion(rows: { line: number; texts: { date: string } }[]) {
  let monthFirstOnly: { line: number; date: string } | undefined
  let someFitBoth = false
  for (const { line, texts } of rows) {
    const readings = bothReadings(texts.date)
    if (!readings) continue
    const canBeDayFirst = isCalendarDay(readings.dayFirst)
    const canBeMonthFirst = isCalendarDay(readings.monthFirst)
    if (canBeDayFirst && !canBeMonthFirst) return undefined
    if (canBeDayFirst) someFitBoth = true
    else if (canBeMonthFirst) monthFirstOnly ??= { line, date: texts.date }
  }
  return monthFirstOnly && ({ kind: 'dateOrder', required: someFitBoth, ...monthFirstOnly } as const)
}
