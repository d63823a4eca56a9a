import { type CalendarDay, dayOf, EARLIEST_DAY, isCalendarDay } from '../../calendarDay'
import { COURSE_YEARS, type ExamType } from '../../exams/exam'
import type { FillIn } from '../answers'

export const FILL_COLUMNS = ['date', 'credits', 'course_year', 'type'] as const
export type FillColumn = (typeof FILL_COLUMNS)[number]

export type ListContext = { now: Date; enrolmentYear: number | null }

/** What a row gets where the list says nothing: the student's values, or else the proposed ones. */
export type StandIns = {
  /** The columns whose empty cells get a value. Any other empty required cell fails its row. */
  lacking: ReadonlySet<FillColumn>
  /** Those of them that wait for the student's tap. */
  unaccepted: readonly FillColumn[]
  date: CalendarDay
  credits: number | null
  courseYearOn: (date: unknown) => number
  type: ExamType
}

const FIRST_MONTH_OF_YEAR = 11

/** The autumn's exams still belong to the academic year that began the year before. */
const academicYearOf = (day: CalendarDay) =>
  Number(day.slice(0, 4)) - (Number(day.slice(5, 7)) < FIRST_MONTH_OF_YEAR ? 1 : 0)

/** Gives an exam's course year from its date, counting from the enrolment year or else from the earliest exam. */
function courseYearsFrom(datesOf: () => unknown[], enrolmentYear: number | null) {
  let first = enrolmentYear
  return (date: unknown) => {
    if (!isCalendarDay(date)) return 1
    first ??= Math.min(
      ...datesOf()
        .filter(isCalendarDay)
        .filter((day) => day >= EARLIEST_DAY)
        .map(academicYearOf)
    )
    return Math.min(COURSE_YEARS.length, Math.max(1, academicYearOf(date) - first + 1))
  }
}

type Gaps = {
  lacking: FillColumn[]
  hasDates: boolean
  /** The spec makes every missing column an error in a file with its own titles. */
  waitsForAll: boolean
  datesOf: () => unknown[]
}

export function fillingIn(gaps: Gaps, accepted: FillIn = {}, { now, enrolmentYear }: ListContext) {
  const { lacking } = gaps
  // Nothing is proposed for the credits, since they move the mean.
  const all = {
    date: accepted.date ?? dayOf(now),
    credits: accepted.credits,
    course_year: accepted.course_year ?? (gaps.hasDates ? ('fromDates' as const) : 1),
    type: accepted.type ?? 'mandatory'
  }
  const { course_year: year } = all
  const standIns: StandIns = {
    lacking: new Set(lacking),
    unaccepted: lacking.filter(
      (column) =>
        accepted[column] === undefined && (gaps.waitsForAll || column === 'date' || column === 'credits')
    ),
    date: all.date,
    credits: all.credits ?? null,
    courseYearOn: year === 'fromDates' ? courseYearsFrom(gaps.datesOf, enrolmentYear) : () => year,
    type: all.type
  }
  const fillIn: FillIn = Object.fromEntries(lacking.map((column) => [column, all[column]]))
  return { standIns, fillIn }
}
