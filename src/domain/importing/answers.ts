import type { CalendarDay } from '../calendarDay'
import type { ExamType } from '../exams/exam'
import type { Column } from '../exams/examFields'

/** One value for each required column that a list lacks. */
export type FillIn = {
  date?: CalendarDay
  credits?: number
  course_year?: number | 'fromDates'
  type?: ExamType
}

/** What the student has said about a list. */
export type Answers = {
  /** Whether a quoted cell that swallows an exam is meant as one cell, or its quotes are only text. */
  quotes?: 'oneCell' | 'rows'
  /** Meanings by the column's place. Null ignores the column. */
  columns?: Record<number, Column | null>
  dateOrder?: 'dayFirst' | 'monthFirst'
  highGrades?: 'lode' | 'invalid'
  fillIn?: FillIn
}

/** A `required` question holds the import back until it is answered. The others offer a way to read invalid rows. */
export type Question = { required: boolean } & (
  | { kind: 'quotes'; line: number; swallowedLine: number }
  | { kind: 'rivalColumns' | 'missingColumn'; column: Column; places: number[] }
  | { kind: 'dateOrder'; line: number; date: string }
  | { kind: 'highGrades'; count: number }
)

/** A question about a column is no longer asked once it has its answer. */
export const isOpen = (question: Question, answers: Answers) =>
  question.required && ('places' in question || !answers[question.kind])
