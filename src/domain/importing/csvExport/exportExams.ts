import { type Exam, isSwitchedOff } from '../../exams/exam'
import { cellText, COLUMNS } from '../../exams/examFields'
import { oldestFirst } from '../../exams/examOrder'
import { ZERO_WIDTH } from '../read/splitRows'
import { guardText } from './formulaGuard'

/** Excel reads accents correctly only after this mark. */
const BYTE_ORDER_MARK = '\uFEFF'

/** An import drops invisible characters around a cell that has no quotes. */
const NEEDS_QUOTES = new RegExp(`[,;"\\r\\n]|^[${ZERO_WIDTH}]|[${ZERO_WIDTH}]$`)

function quoted(text: string) {
  const guarded = guardText(text)
  return NEEDS_QUOTES.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded
}

export function exportExams(exams: readonly Exam[]) {
  const columns = exams.some(isSwitchedOff) ? COLUMNS : COLUMNS.filter((column) => column !== 'in_average')
  const rows = oldestFirst(exams).map((exam) => columns.map((column) => quoted(cellText(exam, column))))
  return BYTE_ORDER_MARK + [columns, ...rows].map((cells) => `${cells.join(',')}\r\n`).join('')
}
