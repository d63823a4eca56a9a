import type { ExamDetails } from '../exam'
import type { examSchema } from '../examSchema'
import type { Problem } from '../rules'
import { readWholeNumber, trimmedOrNull } from '../text'
import { readDate } from './dates'
import { unguardText } from './formulaGuard'
import type { ColumnLayout } from './header'
import type { CsvRow } from './reader'
import type { RowError } from './refusal'
import { type Column, lodeCellNamed, lodeSuffixNamed, typeNamed, ungradedResultNamed } from './spellings'

export type ImportRow = { line: number; raw: string } & (
  { exam: ExamDetails; error: null } | { exam: null; error: RowError }
)

const COLUMN_OF: Record<keyof ExamDetails, Column> = {
  name: 'name',
  date: 'date',
  credits: 'credits',
  resultKind: 'result',
  grade: 'result',
  lode: 'lode',
  courseYear: 'course_year',
  examType: 'type',
  notes: 'notes'
}

const GRADE_CELL = /^([\d.,]*)(?: ?\/ ?30)?([^/]*)(?:\/ ?30)?$/
const LONGEST_RESULT = 40

function readResult(cell: string) {
  const [, number = '', suffix] = (cell.length <= LONGEST_RESULT && GRADE_CELL.exec(cell)) || []
  const ungraded = number === '' && ungradedResultNamed(cell)
  if (ungraded) return { resultKind: ungraded, grade: null, saysLode: false }
  const saysLode = number !== '' && !!suffix && !!lodeSuffixNamed(suffix)
  const understood = suffix === '' || saysLode
  return { resultKind: 'grade', grade: understood ? readWholeNumber(number) : NaN, saysLode }
}

export const cellOf = (row: CsvRow, { indexOf }: ColumnLayout, column: Column) =>
  row.cells[indexOf[column] ?? Infinity] ?? ''

/** Text that means nothing here is passed on as it is, so that the schema rejects it. */
export function readExamRow(
  row: CsvRow,
  layout: ColumnLayout,
  check: ReturnType<typeof examSchema>
): ImportRow {
  const { line, raw, cells } = row
  const failed = (error: RowError) => ({ line, raw, exam: null, error })
  if (cells.slice(layout.width).some(Boolean)) return failed({ column: null, problem: 'extraCells' })

  const cell = (column: Column) => cellOf(row, layout, column)
  const { resultKind, grade, saysLode } = readResult(cell('result'))
  const lodeCell = cell('lode') && lodeCellNamed(cell('lode'))
  const { value, problems } = check({
    name: unguardText(cell('name')).trim(),
    date: readDate(cell('date')),
    credits: readWholeNumber(cell('credits')),
    resultKind,
    grade,
    lode: lodeCell === undefined ? cell('lode') : saysLode || lodeCell === '1',
    courseYear: readWholeNumber(cell('course_year')),
    examType: typeNamed(cell('type')) ?? trimmedOrNull(cell('type')),
    notes: trimmedOrNull(unguardText(cell('notes')))
  })

  if (problems) {
    const [field, problem] = Object.entries(problems)[0] as [keyof ExamDetails, Problem]
    return failed({ column: COLUMN_OF[field], problem })
  }
  if (saysLode && lodeCell === '0') return failed({ column: 'lode', problem: 'contradictory' })
  return { line, raw, exam: value, error: null }
}
