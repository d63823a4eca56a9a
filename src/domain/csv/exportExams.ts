import type { Exam } from '../exam'
import { oldestFirst } from '../examOrder'
import { guardText } from './formulaGuard'
import { COLUMNS } from './spellings'

/** Excel reads accents correctly only after this mark. */
const BYTE_ORDER_MARK = '\uFEFF'

function textCell(text: string) {
  const guarded = guardText(text)
  return /[,;"\r\n]/.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded
}

const rowOf = (exam: Exam) => [
  textCell(exam.name),
  exam.date,
  exam.credits,
  exam.grade ?? exam.resultKind,
  exam.lode ? 1 : 0,
  exam.courseYear,
  exam.examType,
  textCell(exam.notes ?? '')
]

export const exportExams = (exams: readonly Exam[]) =>
  BYTE_ORDER_MARK +
  [COLUMNS, ...oldestFirst(exams).map(rowOf)].map((cells) => `${cells.join(',')}\r\n`).join('')
