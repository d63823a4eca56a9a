import type { ExamDetails } from '../../exams/exam'
import { type Column, COLUMNS, EXAM_FIELDS } from '../../exams/examFields'
import { creditsSchema } from '../../exams/examSchema'
import type { ErrorCode, Validated } from '../../validation'
import type { Mend } from '../answers'
import { isName, isNumber } from '../cells/cellKinds'
import { lodeFlagNamed } from '../cells/spellings'
import type { Layout } from '../guess/guessColumns'
import type { TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'
import { type Candidate, candidateOf, type CellRules, editable, mended } from './candidate'
import type { FillColumn } from './fillIn'
import { type ListRow, type RowTexts, textsOf } from './rowTexts'

export type RowError = { column: Column; code: ErrorCode } | { column: null; code: 'extraCells' }

type Source = TextLine & { texts: RowTexts; mend?: Mend }

export type ValidRow = Source & { exam: ExamDetails }
export type InvalidRow = Source & { candidate: Candidate; errors: RowError[] }
/** Sound, but for values that the student has yet to accept or give. Its candidate has the proposed date. */
export type WaitingRow = Source & {
  candidate: Omit<ExamDetails, 'credits'> & { credits: number | null }
  waitsFor: FillColumn[]
}
/** `credits` is null where the list gives none that a plan could use. */
export type NotPassedRow = Source & { candidate: Candidate; name: string; credits: number | null }

type PassedRow = ValidRow | WaitingRow | InvalidRow

export type RowRules = CellRules & {
  table: Table
  layout: Layout
  validateExam: (candidate: Candidate) => Validated<ExamDetails>
}

const EXTRA_CELLS: RowError[] = [{ column: null, code: 'extraCells' }]
const FIELDS = { date: 'date', credits: 'credits', course_year: 'courseYear', type: 'examType' } as const

/** A row's values with the student's mend, and then with what is filled in. */
function valuesOf(texts: RowTexts, mend: Mend | undefined, rules: RowRules) {
  const { standIns } = rules
  const own = candidateOf(texts, rules)
  const candidate = mend ? mended(own, mend) : own
  const { lacking } = standIns
  if (lacking.size > 0) {
    if (lacking.has('date')) candidate.date ||= standIns.date
    if (lacking.has('credits')) candidate.credits ??= standIns.credits
    if (lacking.has('course_year')) candidate.courseYear ??= standIns.courseYearOn(candidate.date)
    if (lacking.has('type')) candidate.examType ??= standIns.type
  }
  return mend ? editable(candidate, standIns) : candidate
}

function check({ line, raw }: TextLine, texts: RowTexts, rules: RowRules, mend?: Mend): PassedRow {
  const candidate = valuesOf(texts, mend, rules)
  const { value, errors } = rules.validateExam(candidate)
  const contradictsLode = !mend && candidate.lode === true && lodeFlagNamed(texts.lode) === 'no'
  const { unaccepted } = rules.standIns
  const waitsFor =
    unaccepted.length > 0 ? unaccepted.filter((column) => !texts[column] && !mend?.[FIELDS[column]]) : []
  if (value && !contradictsLode && waitsFor.length === 0) return { line, raw, texts, mend, exam: value }

  const codes = new Map(
    Object.entries(errors ?? {}).map(([field, code]) => [
      EXAM_FIELDS[field as keyof ExamDetails].column,
      code as ErrorCode
    ])
  )
  if (contradictsLode) codes.set('lode', codes.get('lode') ?? 'contradictory')
  // Beside a bad result, a lode is not a second error.
  if (codes.has('result') && codes.get('lode') !== 'invalid') codes.delete('lode')
  for (const column of waitsFor) {
    if (rules.table.hasOwnTitles) codes.set(column, 'missing')
    else codes.delete(column)
  }
  const source = { line, raw, texts, mend, candidate: editable(candidate, rules.standIns) }
  if (codes.size === 0) return { ...source, waitsFor } as WaitingRow
  return {
    ...source,
    errors: COLUMNS.flatMap((column) => (codes.has(column) ? [{ column, code: codes.get(column)! }] : []))
  }
}

/** The row as it would be if its name held a separator without quotes, provided that it is then sound. */
function withWholeName(row: ListRow, rules: RowRules) {
  const place = rules.layout.placeOf.name ?? Infinity
  const { cells } = row
  if (rules.table.isLoose || !cells[place]) return undefined
  if (!isName(cells[place + 1] ?? '') && cells.length <= rules.layout.width) return undefined
  const name = `${cells[place]}${rules.table.separator} ${cells[place + 1]}`
  const joined = [...cells.slice(0, place), name, ...cells.slice(place + 2)]
  const checked = check(row, textsOf({ cells: joined }, rules.layout), rules)
  return 'errors' in checked ? undefined : checked
}

/** Without a header, text at the end of a row may be a remark, but a number is the rest of a split cell. */
function hasExtraCells({ cells }: ListRow, { table, layout }: RowRules) {
  return (
    cells.length > layout.width &&
    cells.slice(layout.width).some(table.titles.length > 0 ? Boolean : isNumber)
  )
}

export function readExamRow(row: ListRow, rules: RowRules): PassedRow {
  const mend = rules.answers.mends?.get(row.line)
  const checked = check(row, row.texts, rules)
  // A split cell moves all that follow it, so their errors would point at the wrong thing.
  const whole = 'errors' in checked ? withWholeName(row, rules) : undefined
  if (mend) return check(row, (whole ?? row).texts, rules, mend)
  if (!whole && !hasExtraCells(row, rules)) return checked
  const { line, raw, texts } = whole ?? checked
  const candidate = editable(valuesOf(texts, undefined, rules), rules.standIns)
  return { line, raw, texts, candidate, errors: EXTRA_CELLS }
}

export function readNotPassedRow({ line, raw, texts }: ListRow, rules: RowRules): NotPassedRow {
  const mend = rules.answers.mends?.get(line)
  const candidate = editable(valuesOf({ ...texts, result: '', lode: '' }, mend, rules), rules.standIns)
  const { name, credits } = candidate
  const isUsable = creditsSchema.isValidSync(credits, { strict: true })
  return { line, raw, texts, mend, candidate, name: String(name), credits: isUsable ? credits : null }
}
