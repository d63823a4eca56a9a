import { batchValidator } from '../../batchValidator'
import { examSchema } from '../../exams/examSchema'
import { MAX_EXAMS } from '../../limits'
import { inputContext } from '../../validation'
import type { Answers, FillIn, Question } from '../answers'
import { dateOrderQuestion, readDate } from '../cells/dates'
import { isGrade, isHighGrade, readResult } from '../cells/results'
import { type Meaning, REQUIRED_COLUMNS, type RequiredColumn } from '../cells/titles'
import type { Layout } from '../guess/guessColumns'
import { ImportError } from '../importError'
import { MOST_COLUMNS } from '../read/copiedTables'
import type { Separator, TableRow, TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'
import { classifyRows } from './classifyRows'
import {
  type InvalidRow,
  type NotPassedRow,
  readExamRow,
  readNotPassedRow,
  type RowRules,
  type ValidRow,
  type WaitingRow
} from './examRow'
import { FILL_COLUMNS, type FillColumn, fillingIn, type ListContext } from './fillIn'
import type { ListRow } from './rowTexts'

export type ListColumn = { place: number; title: string; sample: string; meaning: Meaning | null }

export type ParsedList = {
  valid: ValidRow[]
  waiting: WaitingRow[]
  invalid: InvalidRow[]
  notPassed: NotPassedRow[]
  skipped: TextLine[]
  questions: Question[]
  columns: ListColumn[]
  /** Required columns that the list lacks, whether or not they are filled in. */
  missing: RequiredColumn[]
  /** A key for each column that is filled in, with the student's value or else the proposed one, if any. */
  fillIn: FillIn
  /** The keys of `fillIn` that hold rows back until they are in the answers. The others apply already. */
  unfilled: FillColumn[]
  separator: Separator
  /** Whether its titles are the export's own. Its rows then fail while a column is missing. */
  hasOwnTitles: boolean
}

const ROWS_PER_BATCH = 1000

function columnsOf({ titles, isLoose }: Table, { placeOf, width }: Layout, rows: TableRow[]): ListColumn[] {
  const meanings = Object.keys(placeOf) as Meaning[]
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, place) => ({
    place,
    title: isLoose ? '' : (titles[place] ?? ''),
    sample: rows.find(({ cells, loose }) => !loose && cells[place])?.cells[place] ?? '',
    meaning: meanings.find((meaning) => placeOf[meaning] === place) ?? null
  })).filter(({ title, sample }) => title || sample)
}

function highGradesQuestion(rows: ListRow[]): Question | undefined {
  const count = rows.filter(({ texts }) => isHighGrade(readResult(texts.result))).length
  return count > 0 ? { kind: 'highGrades', required: false, count } : undefined
}

/** The third step: rows become exams or errors. It yields its progress between batches, so that a screen can draw. */
export function* applyAnswers(table: Table, layout: Layout, answers: Answers, context: ListContext) {
  const { passed, notPassed, repeats, skipped, nameOf } = classifyRows(table, layout, answers)
  if (passed.length + notPassed.length > MAX_EXAMS) throw new ImportError({ reason: 'tooManyRows' })
  if (table.rows.length === 0) throw new ImportError({ reason: 'noRows' })

  const dateOf = ({ texts }: ListRow) => texts.date
  const hasDates = layout.placeOf.date !== undefined || passed.some((row) => !row.loose && dateOf(row))
  const missing = REQUIRED_COLUMNS.filter((column) =>
    column === 'date' ? !hasDates : layout.placeOf[column] === undefined
  )
  const typedDateOf = ({ line }: ListRow) => answers.mends?.get(line)?.date
  const hasUndated = !table.hasOwnTitles && passed.some((row) => !dateOf(row) && !typedDateOf(row))
  const gaps = {
    lacking: FILL_COLUMNS.filter((column) => missing.includes(column) || (column === 'date' && hasUndated)),
    hasDates,
    waitsForAll: table.hasOwnTitles,
    datesOf: () => passed.map((row) => typedDateOf(row) ?? readDate(dateOf(row), answers.dateOrder))
  }
  const { standIns, fillIn } = fillingIn(gaps, answers.fillIn, context)
  const validateExam = batchValidator(examSchema, inputContext(context.now))
  const rules: RowRules = { table, layout, answers, standIns, validateExam, nameOf }

  const starred = passed.filter(({ isStarred, texts }) => isStarred && isGrade(readResult(texts.result)))
  if (answers.starred)
    for (const { texts } of starred) texts.in_average = answers.starred === 'inAverage' ? '1' : '0'

  const [valid, waiting, invalid]: [ValidRow[], WaitingRow[], InvalidRow[]] = [[], [], []]
  for (let done = 0; done < passed.length; done++) {
    if (done > 0 && done % ROWS_PER_BATCH === 0) yield { done, total: passed.length }
    const row = readExamRow(passed[done]!, rules)
    if ('exam' in row) valid.push(row)
    else if ('errors' in row) invalid.push(row)
    else waiting.push(row)
  }

  const questions: (Question | undefined)[] = [
    table.question,
    ...layout.questions,
    dateOrderQuestion([...passed, ...notPassed], dateOf),
    starred[0] && { kind: 'starred', required: true, count: starred.length, line: starred[0].line },
    repeats[0] && { kind: 'repeats', required: true, count: repeats.length, line: repeats[0].line },
    answers.highGrades || invalid.length > 0 ? highGradesQuestion(passed) : undefined
  ]
  const list: ParsedList = {
    valid,
    waiting,
    invalid,
    notPassed: notPassed.map((row) => readNotPassedRow(row, rules)),
    skipped: [...table.skipped, ...skipped].sort((a, b) => a.line - b.line),
    questions: questions.filter((question) => !!question),
    columns: columnsOf(table, layout, passed.length > 0 ? passed : table.rows),
    missing,
    fillIn,
    unfilled: standIns.unaccepted.filter(
      (column) => table.hasOwnTitles || waiting.some(({ waitsFor }) => waitsFor.includes(column))
    ),
    separator: table.separator,
    hasOwnTitles: table.hasOwnTitles
  }
  return list
}
