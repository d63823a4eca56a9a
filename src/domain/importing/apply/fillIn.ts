import { type CalendarDay, dayOf, EARLIEST_DAY, isCalendarDay } from '../../calendarDay'
import { COURSE_YEARS } from '../../exams/exam'
import type { FillIn } from '../answers'
import type { RequiredColumn } from '../cells/titles'

const FIRST_MONTH_OF_YEAR = 11

/** Nothing is proposed for the credits, since they move the mean. */
export function proposedFillIn(missing: readonly RequiredColumn[], now: Date): FillIn {
  return {
    ...(missing.includes('date') && { date: dayOf(now) }),
    ...(missing.includes('course_year') && {
      course_year: missing.includes('date') ? 1 : ('fromDates' as const)
    }),
    ...(missing.includes('type') && { type: 'mandatory' as const })
  }
}

/** The autumn's exams still belong to the academic year that began the year before. */
const academicYearOf = (day: CalendarDay) =>
  Number(day.slice(0, 4)) - (Number(day.slice(5, 7)) < FIRST_MONTH_OF_YEAR ? 1 : 0)

/** Gives an exam's course year from its date, counting from the enrolment year or else from the earliest exam. */
export function courseYearsFrom(dates: (string | undefined)[], enrolmentYear: number | null) {
  const days = dates.filter(isCalendarDay).filter((day) => day >= EARLIEST_DAY)
  const first = enrolmentYear ?? Math.min(...days.map(academicYearOf))
  return (date: string) =>
    isCalendarDay(date) ? Math.min(COURSE_YEARS.length, Math.max(1, academicYearOf(date) - first + 1)) : 1
}

/** The missing columns that have no value yet. */
export const unfilledColumns = (missing: readonly RequiredColumn[], fillIn: FillIn = {}) =>
  missing.filter((column) => column === 'name' || column === 'result' || fillIn[column] === undefined)
