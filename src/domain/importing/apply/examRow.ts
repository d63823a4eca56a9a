import { type ExamDetails, GRADE_RANGE } from '../../exams/exam'
import { type Column, COLUMNS, EXAM_FIELDS } from '../../exams/examFields'
import { readWholeNumber, trimmedOrNull } from '../../text'
import type { ErrorCode, Validated } from '../../validation'
import type { Answers, FillIn } from '../answers'
import { isName, isNumber } from '../cells/cellKinds'
import { readDate } from '../cells/dates'
import { type CellResult, isHighGrade, readResult } from '../cells/results'
import { courseYearNamed, flagNamed, typeNamed } from '../cells/spellings'
import { unguardText } from '../csvExport/formulaGuard'
import type { Layout } from '../guess/guessColumns'
import { cellAt, type TableRow, type TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'

export type RowError = { column: Column; code: ErrorCode } | { column: null; code: 'extraCells' }

/** A row's values before they are validated. Text that means nothing stays as it is, so that the schema rejects it. */
export type Candidate = { [Field in keyof ExamDetails]: unknown }

export type ValidRow = TextLine & { exam: ExamDetails }
export type InvalidRow = TextLine & { candidate: Candidate; errors: RowError[] }

export type RowRules = {
  table: Table
  layout: Layout
  answers: Answers
  fillIn: FillIn
  validateExam: (candidate: Candidate) => Validated<ExamDetails>
  nameOf: (cell: string) => string
  /** The course year of an exam on this date, where the list has no such column. */
  courseYearOn: (date: string) => number | null
}

const EXTRA_CELLS: RowError[] = [{ column: null, code: 'extraCells' }]

/** A date column that is absent or empty leaves the date that follows the result. */
export const dateCell = (cells: string[], { placeOf }: Layout) =>
  cellAt(cells, placeOf.date) || readResult(cellAt(cells, placeOf.result)).date

/** A failure gets this far only in an export's format, which has no word for one, or on a row without a name. */
function gradeOf(cell: string, result: CellResult) {
  return result.kind === 'notPassed' && cell !== '' ? NaN : result.grade
}

function candidateOf(cells: string[], { layout, answers, fillIn, nameOf, courseYearOn }: RowRules) {
  const { placeOf } = layout
  const resultCell = cellAt(cells, placeOf.result)
  const result = readResult(resultCell)
  const isLode = answers.highGrades === 'lode' && isHighGrade(result)
  const saysLode = result.saysLode || isLode
  const lode = cellAt(cells, placeOf.lode)
  const lodeFlag = lode && flagNamed(lode)
  const dateText = dateCell(cells, layout)
  const date = (readDate(dateText, answers.dateOrder) ?? dateText) || (fillIn.date ?? '')
  const year = cellAt(cells, placeOf.course_year)
  const type = cellAt(cells, placeOf.type)
  const notes = cellAt(cells, placeOf.notes)

  const candidate: Candidate = {
    name: nameOf(unguardText(cellAt(cells, placeOf.name)).trim()),
    date,
    credits:
      placeOf.credits === undefined
        ? (fillIn.credits ?? null)
        : readWholeNumber(cellAt(cells, placeOf.credits)),
    resultKind: result.kind === 'notPassed' ? 'grade' : result.kind,
    grade: isLode ? GRADE_RANGE.max : gradeOf(resultCell, result),
    lode: lodeFlag === undefined ? lode : saysLode || lodeFlag === 'yes',
    courseYear:
      placeOf.course_year === undefined
        ? courseYearOn(date)
        : Number(courseYearNamed(year)) || readWholeNumber(year),
    examType: placeOf.type === undefined ? (fillIn.type ?? null) : (typeNamed(type) ?? trimmedOrNull(type)),
    notes: notes === '' ? null : trimmedOrNull(unguardText(notes))
  }
  const inAverage = cellAt(cells, placeOf.in_average)
  if (inAverage) {
    const flag = flagNamed(inAverage)
    if (!flag) candidate.inAverage = inAverage
    else if (flag === 'no' && result.grade !== null) candidate.inAverage = false
  }
  return { candidate, contradictsLode: saysLode && lodeFlag === 'no' }
}

function check({ line, raw }: TextLine, cells: string[], rules: RowRules): ValidRow | InvalidRow {
  const { candidate, contradictsLode } = candidateOf(cells, rules)
  const { value, errors } = rules.validateExam(candidate)
  if (value && !contradictsLode) return { line, raw, exam: value }

  const codes = new Map(
    Object.entries(errors ?? {}).map(([field, code]) => [
      EXAM_FIELDS[field as keyof ExamDetails].column,
      code as ErrorCode
    ])
  )
  if (contradictsLode) codes.set('lode', codes.get('lode') ?? 'contradictory')
  // Beside a bad result, a lode is not a second error.
  if (codes.has('result') && codes.get('lode') !== 'invalid') codes.delete('lode')
  return {
    line,
    raw,
    candidate,
    errors: COLUMNS.flatMap((column) => (codes.has(column) ? [{ column, code: codes.get(column)! }] : []))
  }
}

/** The row as it would be if its name held a separator without quotes, provided that it is then valid. */
function withWholeName(row: TableRow, rules: RowRules) {
  const place = rules.layout.placeOf.name ?? Infinity
  const { cells } = row
  if (!cells[place] || !(isName(cells[place + 1] ?? '') || cells.length > rules.layout.width))
    return undefined
  const name = `${cells[place]}${rules.table.separator} ${cells[place + 1]}`
  const joined = check(row, [...cells.slice(0, place), name, ...cells.slice(place + 2)], rules)
  return 'exam' in joined ? joined.exam : undefined
}

/** Without a header, text at the end of a row may be a remark, but a number is the rest of a split cell. */
function hasExtraCells({ cells }: TableRow, { table, layout }: RowRules) {
  return (
    cells.length > layout.width &&
    cells.slice(layout.width).some(table.titles.length > 0 ? Boolean : isNumber)
  )
}

export function readExamRow(row: TableRow, rules: RowRules): ValidRow | InvalidRow {
  const checked = check(row, row.cells, rules)
  const overflows = hasExtraCells(row, rules)
  if ('exam' in checked && !overflows) return checked
  // A split cell moves all that follow it, so their errors would point at the wrong thing.
  const whole = 'exam' in checked ? checked.exam : withWholeName(row, rules)
  if (whole) return { line: row.line, raw: row.raw, candidate: whole, errors: EXTRA_CELLS }
  return overflows ? { ...(checked as InvalidRow), errors: EXTRA_CELLS } : checked
}
