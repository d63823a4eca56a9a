import type { ExamDetails } from '../exam'
import { EXAM_FIELDS } from '../examFields'
import { examSchema } from '../examSchema'
import { type ErrorCode, type InputContext, validate } from '../validation'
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
export function readExamRow(row: CsvRow, layout: ColumnLayout, input: InputContext): ImportRow {
  const { line, raw, cells } = row
  const failed = (error: RowError) => ({ line, raw, exam: null, error })
  if (cells.slice(layout.width).some(Boolean)) return failed({ column: null, problem: 'extraCells' })

  const cell = (column: Column) => cellOf(row, layout, column)
  const { resultKind, grade, saysLode } = readResult(cell('result'))
  const lodeCell = cell('lode') && lodeCellNamed(cell('lode'))
  const { value, errors } = validate(
    examSchema,
    {
      name: unguardText(cell('name')).trim(),
      date: readDate(cell('date')),
      credits: readWholeNumber(cell('credits')),
      resultKind,
      grade,
      lode: lodeCell === undefined ? cell('lode') : saysLode || lodeCell === '1',
      courseYear: readWholeNumber(cell('course_year')),
      examType: typeNamed(cell('type')) ?? trimmedOrNull(cell('type')),
      notes: trimmedOrNull(unguardText(cell('notes'))),
      inAverage:
        cell('in_average') === '' || lodeCellNamed(cell('in_average')) === '1'
          ? undefined
          : lodeCellNamed(cell('in_average'))
            ? false
            : cell('in_average')
    } satisfies Record<keyof ExamDetails, unknown>,
    input
  )

  if (errors) {
    const [field, problem] = Object.entries(errors)[0] as [keyof ExamDetails, ErrorCode]
    return failed({ column: EXAM_FIELDS[field].column, problem })
  }
  if (saysLode && lodeCell === '0') return failed({ column: 'lode', problem: 'contradictory' })
  return { line, raw, exam: value, error: null }
}
