import { isCalendarDay } from '../../calendarDay'
import { type ExamDetails, type ExamType, GRADE_RANGE, RESULT_KINDS } from '../../exams/exam'
import type { ExamDraft } from '../../exams/examDraft'
import { EXAM_FIELDS } from '../../exams/examFields'
import type { Answers, CheckAnswer, RowEdit } from '../answers'
import type { Candidate } from './candidate'
import type { CheckRow, InvalidRow, NotPassedRow, ValidRow, WaitingRow } from './examRow'

export type EditableRow = ValidRow | WaitingRow | InvalidRow | NotPassedRow

/** An over-long cell stays too long at this length, without putting megabytes in a text field. */
const LONGEST_TEXT = 2000

const FIELDS = Object.keys(EXAM_FIELDS) as (keyof ExamDetails)[]

/** These are only valid together, so they are kept together. */
const FIELD_GROUPS: (keyof ExamDetails)[][] = [
  ['resultKind', 'grade', 'lode'],
  ['date', 'dateUnknown']
]

const textOf = (value: unknown) =>
  value === null || Number.isNaN(value) ? '' : String(value).slice(0, LONGEST_TEXT)

const valuesOf = (row: EditableRow): Candidate => ('exam' in row ? row.exam : row.candidate)

/** What could not be read starts empty in the form. */
export function draftOfRow(row: EditableRow): ExamDraft {
  const values = valuesOf(row)
  const resultKind = RESULT_KINDS.find((kind) => kind === values.resultKind) ?? 'grade'
  const saysLode = resultKind === 'grade' && values.lode !== false
  const isThirty = values.grade === GRADE_RANGE.max
  const date = isCalendarDay(values.date) ? values.date : ''
  return {
    name: textOf(values.name),
    credits: textOf(values.credits),
    resultKind,
    // The form has no lode switch beside another grade, so the lode stays in sight as `28L` until the student corrects it.
    grade: textOf(values.grade) + (saysLode && !isThirty ? 'L' : ''),
    lode: saysLode && isThirty,
    inAverage: values.inAverage !== false,
    date: values.dateUnknown ? '' : date,
    fallbackDate: values.dateUnknown && date ? date : null,
    replacesUngraded: values.replacesUngraded === true,
    courseYear: values.courseYear as number,
    examType: values.examType as ExamType,
    notes: textOf(values.notes)
  }
}

/** Keeps only the fields that the student changed. A row that is not passed becomes a pass by getting a result. */
export function withEdit(answers: Answers, row: EditableRow, edited: Partial<ExamDetails>): Answers {
  const before = valuesOf(row)
  const changed = FIELDS.filter((field) => field in edited && edited[field] !== before[field])
  const typed = [
    ...changed,
    ...FIELD_GROUPS.filter((group) => group.some((field) => changed.includes(field))).flat()
  ]
  const edit: RowEdit = { ...row.edit, ...Object.fromEntries(typed.map((field) => [field, edited[field]])) }
  return { ...answers, edits: new Map(answers.edits).set(row.line, edit) }
}

export const withChecks = (answers: Answers, checks: (readonly [line: number, CheckAnswer])[]): Answers => ({
  ...answers,
  checks: new Map([...(answers.checks ?? []), ...checks])
})

export const proposalsOf = (rows: CheckRow[]) =>
  rows.flatMap((row) =>
    row.check.proposal && !('errors' in row) ? [[row.line, row.check.proposal] as const] : []
  )
