import { batchValidator } from '../../batchValidator'
import { examSchema } from '../../exams/examSchema'
import { MAX_EXAMS } from '../../limits'
import { inputContext } from '../../validation'
import { type Answers, type Question, questionOn } from '../answers'
import { dateOrderQuestion } from '../cells/dates'
import { isGrade, isHighGrade, readResult } from '../cells/results'
import { type Meaning, REQUIRED_COLUMNS } from '../cells/titles'
import type { Layout } from '../guess/guessColumns'
import { ImportError } from '../importError'
import { MOST_COLUMNS } from '../read/copiedTables'
import type { TableRow, TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'
import { classifyRows } from './classifyRows'
import { type CheckRow, type NotPassedRow, type PassedRow, readExamRow, readNotPassedRow } from './examRow'
import { defaultsFor, type ListContext } from './fillIn'

export type ListColumn = { index: number; title: string; sample: string; meaning: Meaning | null }

const ROWS_PER_BATCH = 1000

const byLine = (a: TextLine, b: TextLine) => a.line - b.line

function columnsOf({ titles, isLoose }: Table, { indexOf, width }: Layout, rows: TableRow[]): ListColumn[] {
  const meanings = Object.keys(indexOf) as Meaning[]
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, index) => ({
    index,
    title: isLoose ? '' : (titles[index] ?? ''),
    sample: rows.find(({ cells, textCells }) => !textCells && cells[index])?.cells[index] ?? '',
    meaning: meanings.find((meaning) => indexOf[meaning] === index) ?? null
  })).filter(({ title, sample }) => title || sample)
}

/** In the third step, rows become exams or errors. It yields between batches, so that a screen can render its progress. */
export function* applyAnswers(table: Table, layout: Layout, answers: Answers, context: ListContext) {
  const { passed, notPassed, skipped, ...classes } = classifyRows(table, layout, answers)
  const sources = [...passed, ...notPassed]
  if (sources.length > MAX_EXAMS) throw new ImportError({ reason: 'tooManyRows' })
  if (table.rows.length === 0) throw new ImportError({ reason: 'noRows' })

  const hasDates = layout.indexOf.date !== undefined || passed.some(({ texts }) => texts.date)
  const missing = REQUIRED_COLUMNS.filter((column) =>
    column === 'date' ? !hasDates : layout.indexOf[column] === undefined
  )
  const defaults = defaultsFor(passed, table, missing, answers, context)
  const validateExam = batchValidator(examSchema, inputContext(context.now))
  const rules = { table, layout, answers, defaults, validateExam }

  const starred = passed.filter(({ isStarred, texts }) => isStarred && isGrade(readResult(texts.result)))
  if (answers.starred)
    for (const { texts } of starred) texts.in_average = answers.starred === 'inAverage' ? '1' : '0'

  const rows: (PassedRow | NotPassedRow)[] = []
  const toCheck: CheckRow[] = []
  for (const [done, source] of sources.entries()) {
    if (done > 0 && done % ROWS_PER_BATCH === 0) yield { done, total: sources.length }
    const row = done < passed.length ? readExamRow(source, rules) : readNotPassedRow(source, rules)
    if (source.doubt) toCheck.push({ ...row, check: source.doubt })
    else rows.push(row)
  }
  const invalid = rows.filter((row) => 'errors' in row)

  const highGrades =
    answers.highGrades || invalid.length > 0
      ? passed.filter(({ texts }) => isHighGrade(readResult(texts.result)))
      : []
  const questions: (Question | undefined)[] = [
    table.question,
    ...layout.questions,
    dateOrderQuestion(sources),
    ...questionOn('starred', starred),
    ...classes.questions,
    highGrades[0] && { kind: 'highGrades', required: false, count: highGrades.length }
  ]
  const awaited = new Set([...rows, ...toCheck].flatMap((row) => ('waitsFor' in row ? row.waitsFor : [])))
  return {
    valid: rows.filter((row) => 'exam' in row),
    waiting: rows.filter((row) => 'waitsFor' in row),
    invalid,
    notPassed: rows.filter((row) => 'name' in row),
    toCheck: toCheck.sort(byLine),
    skipped: skipped.sort(byLine),
    questions: questions.filter((question) => !!question),
    columns: columnsOf(table, layout, passed.length > 0 ? passed : table.rows),
    missing,
    fillIn: defaults.fillIn,
    /** These keys of `fillIn` hold rows back until they are in the answers. The others apply already. */
    unfilled: defaults.unaccepted.filter((column) => table.hasOwnTitles || awaited.has(column)),
    separator: table.separator,
    hasOwnTitles: !!table.hasOwnTitles
  }
}

export type ParsedList = ReturnType<typeof applyAnswers> extends Generator<unknown, infer List> ? List : never
