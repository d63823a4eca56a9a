import { type Exam, type ExamDetails, isSwitchedOff } from '../exams/exam'
import { cellText, type Column, COLUMNS } from '../exams/examFields'
import { oldestFirst } from '../exams/examOrder'
import { ZERO_WIDTH } from './read/splitRows'

/** Excel reads accents correctly only after this mark. */
const BYTE_ORDER_MARK = '\uFEFF'

const OPTIONAL_COLUMNS: Partial<Record<Column, (exam: ExamDetails) => unknown>> = {
  in_average: isSwitchedOff,
  date_unknown: (exam) => exam.dateUnknown,
  replaces_ungraded: (exam) => exam.replacesUngraded
}

const columnsFor = (exams: readonly ExamDetails[]) =>
  COLUMNS.filter((column) => !OPTIONAL_COLUMNS[column] || exams.some(OPTIONAL_COLUMNS[column]))

const lineOf = (cells: string[]) => `${cells.join(',')}\r\n`

const OPTIONAL_TITLES = Object.keys(OPTIONAL_COLUMNS).map((column) => `(?:,${column})?`)
const HEADER = new RegExp(`^${BYTE_ORDER_MARK}${columnsFor([]).join(',')}${OPTIONAL_TITLES.join('')}\r\n`)

export const startsAsExport = (text: string) => HEADER.test(text)

// A spreadsheet runs a cell that starts like a formula. One apostrophe in front keeps it text.

const FORMULA_START = /^'*[=+\-@\t\r]/

const guardText = (text: string) => (FORMULA_START.test(text) ? `'${text}` : text)

export const unguardText = (cell: string) =>
  cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell

/** An import drops invisible characters around a cell that has no quotes. */
const NEEDS_QUOTES = new RegExp(`[,;"\\r\\n]|^[${ZERO_WIDTH}]|[${ZERO_WIDTH}]$`)

function quoted(text: string) {
  const guarded = guardText(text)
  return NEEDS_QUOTES.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded
}

export function exportExams(exams: readonly Exam[]) {
  const columns = columnsFor(exams)
  const rows = oldestFirst(exams).map((exam) => columns.map((column) => quoted(cellText(exam, column))))
  return BYTE_ORDER_MARK + [columns, ...rows].map(lineOf).join('')
}
