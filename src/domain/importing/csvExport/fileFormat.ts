import { type ExamDetails, isSwitchedOff } from '../../exams/exam'
import { type Column, COLUMNS } from '../../exams/examFields'

/** Excel reads accents correctly only after this mark. */
export const BYTE_ORDER_MARK = '\uFEFF'

const OPTIONAL_COLUMNS: Partial<Record<Column, (exam: ExamDetails) => unknown>> = {
  in_average: isSwitchedOff,
  date_unknown: (exam) => exam.dateUnknown,
  replaces_ungraded: (exam) => exam.replacesUngraded
}

/** The usual eight columns, and an optional one only if some exam needs it. */
export const columnsFor = (exams: readonly ExamDetails[]) =>
  COLUMNS.filter((column) => !OPTIONAL_COLUMNS[column] || exams.some(OPTIONAL_COLUMNS[column]))

export const lineOf = (cells: string[]) => `${cells.join(',')}\r\n`

const OPTIONAL_TITLES = Object.keys(OPTIONAL_COLUMNS).map((column) => `(?:,${column})?`)
const HEADER = new RegExp(`^${BYTE_ORDER_MARK}${columnsFor([]).join(',')}${OPTIONAL_TITLES.join('')}\r\n`)

/** Whether a file begins byte for byte as the app writes one. */
export const startsAsExport = (text: string) => HEADER.test(text)
