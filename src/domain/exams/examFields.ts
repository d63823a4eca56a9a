import { type ExamDetails, isSwitchedOff } from './exam'

type FieldSpec = { column: string; cell: (exam: ExamDetails) => string }

const flag = (on: boolean) => (on ? '1' : '0')

const RESULT = {
  column: 'result',
  cell: (exam) => String(exam.grade ?? exam.resultKind)
} as const satisfies FieldSpec

/** Gives each field's CSV column, in order, and its text there. Exams are compared by that text too. */
export const EXAM_FIELDS = {
  name: { column: 'name', cell: (exam) => exam.name },
  date: { column: 'date', cell: (exam) => exam.date },
  credits: { column: 'credits', cell: (exam) => String(exam.credits) },
  resultKind: RESULT,
  grade: RESULT,
  lode: { column: 'lode', cell: (exam) => flag(exam.lode) },
  courseYear: { column: 'course_year', cell: (exam) => String(exam.courseYear) },
  examType: { column: 'type', cell: (exam) => exam.examType },
  notes: { column: 'notes', cell: (exam) => exam.notes ?? '' },
  inAverage: { column: 'in_average', cell: (exam) => flag(!isSwitchedOff(exam)) },
  dateUnknown: { column: 'date_unknown', cell: (exam) => flag(!!exam.dateUnknown) },
  replacesUngraded: { column: 'replaces_ungraded', cell: (exam) => flag(!!exam.replacesUngraded) }
} as const satisfies Record<keyof ExamDetails, FieldSpec>

export type Column = (typeof EXAM_FIELDS)[keyof ExamDetails]['column']

const CELLS = new Map(Object.values(EXAM_FIELDS).map(({ column, cell }) => [column, cell]))

export const COLUMNS = [...CELLS.keys()]

export const cellText = (exam: ExamDetails, column: Column) => CELLS.get(column)!(exam)

export const fingerprint = (exam: ExamDetails, columns: readonly Column[] = COLUMNS) =>
  JSON.stringify(columns.map((column) => cellText(exam, column)))
