import type { Exam } from '../../exams/exam'
import { cellText } from '../../exams/examFields'
import { oldestFirst } from '../../exams/examOrder'
import { ZERO_WIDTH } from '../read/splitRows'
import { BYTE_ORDER_MARK, columnsFor, lineOf } from './fileFormat'
import { guardText } from './formulaGuard'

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
