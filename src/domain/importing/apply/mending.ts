import { isCalendarDay } from '../../calendarDay'
import { type ExamDetails, type ExamType, GRADE_RANGE, RESULT_KINDS } from '../../exams/exam'
import type { ExamDraft } from '../../exams/examDraft'
import { EXAM_FIELDS } from '../../exams/examFields'
import type { Answers, Mend } from '../answers'
import type { Candidate } from './candidate'
import type { InvalidRow, NotPassedRow, ValidRow, WaitingRow } from './examRow'

export type EditableRow = ValidRow | WaitingRow | InvalidRow | NotPassedRow

/** Enough of an over-long cell to be too long still, without megabytes in a text field. */
const LONGEST_TEXT = 2000

const FIELDS = Object.keys(EXAM_FIELDS) as (keyof ExamDetails)[]

const textOf = (value: unknown) =>
  value === null || Number.isNaN(value) ? '' : String(value).slice(0, LONGEST_TEXT)

const valuesOf = (row: EditableRow): Candidate => ('exam' in row ? row.exam : row.candidate)

/** A row as the exam's form holds it. What could not be read starts empty. */
export function draftOfRow(row: EditableRow): ExamDraft {
  const values = valuesOf(row)
  const resultKind = RESULT_KINDS.find((kind) => kind === values.resultKind) ?? 'grade'
  const saysLode = resultKind === 'grade' && values.lode !== false
  const isThirty = values.grade === GRADE_RANGE.max
  return {
    name: textOf(values.name),
    credits: textOf(values.credits),
    resultKind,
    // The form has no lode switch beside another grade, so the lode stays in sight as `28L` until the student settles it.
    grade: textOf(values.grade) + (saysLode && !isThirty ? 'L' : ''),
    lode: saysLode && isThirty,
    inAverage: values.inAverage !== false,
    date: isCalendarDay(values.date) ? values.date : '',
    fallbackDate: null,
    replacesUngraded: false,
    courseYear: values.courseYear as number,
    examType: values.examType as ExamType,
    notes: textOf(values.notes)
  }
}

/** The answers once the student has edited a row into these values. A not-passed row becomes a pass by getting a result. */
export function withMend(answers: Answers, row: EditableRow, edited: Partial<ExamDetails>): Answers {
  const before = valuesOf(row)
  const changed = FIELDS.filter((field) => field in edited && edited[field] !== before[field])
  // The parts of a result are only valid together, so they are kept together.
  const result = ['resultKind', 'grade', 'lode'] as const
  const typed = result.some((field) => changed.includes(field)) ? [...changed, ...result] : changed
  const mend: Mend = { ...row.mend, ...Object.fromEntries(typed.map((field) => [field, edited[field]])) }
  return { ...answers, mends: new Map(answers.mends).set(row.line, mend) }
}
