import { batchValidator } from '../../batchValidator'
import { type Column, COLUMNS } from '../../exams/examFields'
import { examSchema } from '../../exams/examSchema'
import { MAX_EXAMS } from '../../limits'
import { inputContext } from '../../validation'
import type { Answers, Question } from '../answers'
import { dateOrderQuestion, readDate } from '../cells/dates'
import { isHighGrade, readResult } from '../cells/results'
import { REQUIRED_COLUMNS, type RequiredColumn } from '../cells/titles'
import type { Layout } from '../guess/guessColumns'
import { ImportError } from '../importError'
import { MOST_COLUMNS } from '../read/copiedTables'
import { cellAt, type Separator, type TableRow, type TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'
import { type NotPassedRow, classifyRows } from './classifyRows'
import { dateCell, type InvalidRow, readExamRow, type RowRules, type ValidRow } from './examRow'
import { courseYearsFrom } from './fillIn'

export type ListContext = { now: Date; enrolmentYear: number | null }

export type ListColumn = { place: number; title: string; sample: string; meaning: Column | null }

export type ParsedList = {
  valid: ValidRow[]
  invalid: InvalidRow[]
  notPassed: NotPassedRow[]
  skipped: TextLine[]
  questions: Question[]
  columns: ListColumn[]
  /** The fields that the list itself gives. */
  given: Column[]
  /** Required columns that the list lacks, whether or not they are filled in. */
  missing: RequiredColumn[]
  separator: Separator
}

const ROWS_PER_BATCH = 1000

function columnsOf({ titles }: Table, { placeOf, width }: Layout, rows: TableRow[]): ListColumn[] {
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, place) => ({
    place,
    title: titles[place] ?? '',
    sample: rows.find(({ cells }) => cells[place])?.cells[place] ?? '',
    meaning: COLUMNS.find((column) => placeOf[column] === place) ?? null
  })).filter(({ title, sample }) => title || sample)
}

/** The third step: rows become exams or errors. It yields its progress between batches, so that a screen can draw. */
export function* applyAnswers(
  table: Table,
  layout: Layout,
  answers: Answers,
  { now, enrolmentYear }: ListContext
) {
  const { passed, notPassed, skipped, nameOf } = classifyRows(table, layout, answers.fillIn)
  if (passed.length + notPassed.length > MAX_EXAMS) throw new ImportError({ reason: 'tooManyRows' })
  if (table.rows.length === 0) throw new ImportError({ reason: 'noRows' })

  const { placeOf } = layout
  const dateOf = ({ cells }: TableRow) => dateCell(cells, layout)
  const has = (column: Column) => placeOf[column] !== undefined || (column === 'date' && passed.some(dateOf))
  const year = answers.fillIn?.course_year ?? null
  const rules: RowRules = {
    table,
    layout,
    answers,
    // What was filled in for a column no longer applies once the student has found that column.
    fillIn: { ...answers.fillIn, ...(has('date') && { date: undefined }) },
    validateExam: batchValidator(examSchema, inputContext(now)),
    nameOf,
    courseYearOn:
      year === 'fromDates'
        ? courseYearsFrom(
            passed.map((row) => readDate(dateOf(row), answers.dateOrder)),
            enrolmentYear
          )
        : () => year
  }

  const [valid, invalid]: [ValidRow[], InvalidRow[]] = [[], []]
  for (let done = 0; done < passed.length; done++) {
    if (done > 0 && done % ROWS_PER_BATCH === 0) yield { done, total: passed.length }
    const row = readExamRow(passed[done]!, rules)
    if ('exam' in row) valid.push(row)
    else invalid.push(row)
  }

  const suspects = answers.highGrades || invalid.length > 0 ? passed : []
  const count = suspects.filter(({ cells }) => isHighGrade(readResult(cellAt(cells, placeOf.result)))).length
  const highGrades: Question | undefined =
    count > 0 ? { kind: 'highGrades', required: false, count } : undefined
  const list: ParsedList = {
    valid,
    invalid,
    notPassed,
    skipped: [...table.skipped, ...skipped].sort((a, b) => a.line - b.line),
    questions: [
      table.question,
      ...layout.questions,
      dateOrderQuestion(table.rows, dateOf),
      highGrades
    ].filter((question) => !!question),
    columns: columnsOf(table, layout, passed.length > 0 ? passed : table.rows),
    given: COLUMNS.filter((column) => has(column === 'lode' ? 'result' : column)),
    missing: REQUIRED_COLUMNS.filter((column) => !has(column)),
    separator: table.separator
  }
  return list
}
