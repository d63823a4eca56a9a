import { type CalendarDay, dayOf, EARLIEST_DAY, isCalendarDay } from '../../calendarDay'
import { COURSE_YEARS } from '../../exams/exam'
import type { Column } from '../../exams/examFields'
import type { Answers, FillIn } from '../answers'
import { readDate } from '../cells/dates'
import type { Table } from '../read/tableFromText'
import type { ListRow } from './rowTexts'

const FILL_COLUMNS = ['date', 'credits', 'course_year', 'type'] as const
export type FillColumn = (typeof FILL_COLUMNS)[number]

export type ListContext = { now: Date; enrolmentYear: number | null }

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

/** Where the list says nothing, a row gets the student's values, or else the proposed ones. */
export function defaultsFor(
  rows: ListRow[],
  table: Table,
  missing: Column[],
  answers: Answers,
  context: ListContext
) {
  const accepted = answers.fillIn ?? {}
  const dateOf = ({ line, texts }: ListRow) => answers.edits?.get(line)?.date ?? texts.date
  /** Any other empty required cell fails its row. One value for the credits serves only a list that has none. */
  const lacking = FILL_COLUMNS.filter((column) => {
    if (table.hasOwnTitles || column === 'credits') return missing.includes(column)
    if (column === 'date') return missing.includes(column) || !rows.every(dateOf)
    return rows.some(
      (row) => !row.texts[column] && (missing.includes(column) || table.isLoose || row.textCells)
    )
  })
  // Nothing is proposed for the credits, since they move the mean.
  const year = accepted.course_year ?? (missing.includes('date') ? 1 : 'fromDates')
  const all = {
    date: accepted.date ?? null,
    credits: accepted.credits,
    course_year: year,
    type: accepted.type ?? 'mandatory'
  }
  const datesOf = () => rows.map((row) => readDate(dateOf(row), answers.dateOrder))
  // The spec makes every missing column an error in a file with its own titles.
  const waits = (column: FillColumn) => table.hasOwnTitles || column === 'date' || column === 'credits'
  return {
    fillIn: Object.fromEntries(lacking.map((column) => [column, all[column]])) as FillIn,
    unaccepted: lacking.filter((column) => accepted[column] === undefined && waits(column)),
    date: all.date ? { date: all.date } : { date: dayOf(context.now), dateUnknown: true },
    credits: all.credits ?? null,
    courseYearOn: year === 'fromDates' ? courseYearsFrom(datesOf, context.enrolmentYear) : () => year,
    type: all.type
  }
}

export type Defaults = ReturnType<typeof defaultsFor>
