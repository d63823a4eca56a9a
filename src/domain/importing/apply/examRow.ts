import type { ExamDetails } from '../../exams/exam'
import { type Column, COLUMNS, EXAM_FIELDS } from '../../exams/examFields'
import { creditsSchema } from '../../exams/examSchema'
import type { ErrorCode, Validated } from '../../validation'
import type { Answers, Doubt, RowEdit } from '../answers'
import { isName } from '../cells/cellKinds'
import { lodeFlagNamed } from '../cells/spellings'
import type { Layout } from '../guess/guessColumns'
import type { TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'
import { type Candidate, candidateOf, editable, withEdited } from './candidate'
import type { Defaults, FillColumn } from './fillIn'
import { type ListRow, type RowTexts, textsOf } from './rowTexts'

type RowError = { column: Column; code: ErrorCode } | { column: null; code: 'extraCells' }

type Source = TextLine & { texts: RowTexts; edit?: RowEdit }

/** `listedName` is the name before any edit. An export has none, since it must come back at its own size. */
export type ValidRow = Source & { exam: ExamDetails; listedName?: string }
export type InvalidRow = Source & { candidate: Candidate; errors: RowError[] }
/** The row is valid but for values that the student has yet to accept or give. Its candidate has the proposed date. */
export type WaitingRow = Source & {
  candidate: Omit<ExamDetails, 'credits'> & { credits: number | null }
  waitsFor: FillColumn[]
}
/** `credits` is null where the list gives none that a plan could use. */
export type NotPassedRow = Source & { candidate: Candidate; name: string; credits: number | null }
/** It joins one of the other kinds once the student has checked it. */
export type CheckRow = (PassedRow | NotPassedRow) & { check: Doubt }

export type PassedRow = ValidRow | WaitingRow | InvalidRow

type RowRules = {
  answers: Answers
  defaults: Defaults
  table: Table
  layout: Layout
  validateExam: (candidate: Candidate) => Validated<ExamDetails>
}

const EXTRA_CELLS: RowError[] = [{ column: null, code: 'extraCells' }]
const FIELDS = { date: 'date', credits: 'credits', course_year: 'courseYear', type: 'examType' } as const

function valuesOf(texts: RowTexts, edit: RowEdit | undefined, { answers, defaults }: RowRules) {
  const own = candidateOf(texts, answers)
  const candidate = edit ? withEdited(own, edit) : own

  if ('date' in defaults.fillIn && !candidate.date) Object.assign(candidate, defaults.date)
  if ('credits' in defaults.fillIn) candidate.credits ??= defaults.credits
  if ('course_year' in defaults.fillIn) candidate.courseYear ??= defaults.courseYearOn(candidate.date)
  if ('type' in defaults.fillIn) candidate.examType ??= defaults.type
  return edit ? editable(candidate, defaults) : candidate
}

function check({ line, raw }: TextLine, texts: RowTexts, rules: RowRules, edit?: RowEdit): PassedRow {
  const candidate = valuesOf(texts, edit, rules)
  const { value, errors } = rules.validateExam(candidate)
  const contradictsLode = !edit && candidate.lode === true && lodeFlagNamed(texts.lode) === 'no'
  const { unaccepted } = rules.defaults
  const waitsFor = unaccepted.filter((column) => !texts[column] && !edit?.[FIELDS[column]])
  if (value && !contradictsLode && waitsFor.length === 0) {
    const listedName = rules.table.isExport ? undefined : texts.name
    return { line, raw, texts, edit, exam: value, listedName }
  }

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
  const source = { line, raw, texts, edit, candidate: editable(candidate, rules.defaults) }
  if (codes.size === 0) return { ...source, waitsFor } as WaitingRow
  return {
    ...source,
    errors: COLUMNS.flatMap((column) => (codes.has(column) ? [{ column, code: codes.get(column)! }] : []))
  }
}

/** Reads the row as if its name held a separator without quotes, provided that it is then valid. */
function withWholeName(row: ListRow, rules: RowRules) {
  const index = rules.layout.indexOf.name ?? Infinity
  const { cells } = row
  if (rules.table.isLoose || row.textCells || !cells[index]) return undefined
  if (!isName(cells[index + 1] ?? '') && cells.length <= rules.layout.width) return undefined
  const name = `${row.texts.name}${rules.table.separator} ${cells[index + 1]}`
  const joined = [...cells.slice(0, index), name, ...cells.slice(index + 2)]
  const checked = check(row, textsOf({ cells: joined }, rules.layout), rules)
  return 'errors' in checked ? undefined : checked
}

const hasExtraCells = ({ cells, textCells }: ListRow, { layout }: RowRules) =>
  !textCells && cells.length > layout.width && cells.slice(layout.width).some(Boolean)

export function readExamRow(row: ListRow, rules: RowRules): PassedRow {
  const edit = rules.answers.edits?.get(row.line)
  const checked = check(row, row.texts, rules)
  // A split cell moves all that follow it, so their errors would point at the wrong thing.
  const whole = 'errors' in checked ? withWholeName(row, rules) : undefined
  if (edit) return check(row, (whole ?? row).texts, rules, edit)
  if (!whole && !hasExtraCells(row, rules)) return checked
  const { line, raw, texts } = whole ?? checked
  const candidate = editable(valuesOf(texts, undefined, rules), rules.defaults)
  return { line, raw, texts, candidate, errors: EXTRA_CELLS }
}

export function readNotPassedRow({ line, raw, texts }: ListRow, rules: RowRules): NotPassedRow {
  const edit = rules.answers.edits?.get(line)
  const candidate = editable(valuesOf({ ...texts, result: '', lode: '' }, edit, rules), rules.defaults)
  const { name, credits } = candidate
  const isUsable = creditsSchema.isValidSync(credits, { strict: true })
  return { line, raw, texts, edit, candidate, name: String(name), credits: isUsable ? credits : null }
}
