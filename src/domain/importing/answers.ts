import type { CalendarDay } from '../calendarDay'
import type { ExamDetails, ExamType } from '../exams/exam'
import type { Column } from '../exams/examFields'
import type { Meaning } from './cells/titles'

/** One value for each required column that a list lacks. The date also serves the passes that have none. */
export type FillIn = {
  date?: CalendarDay
  credits?: number
  course_year?: number | 'fromDates'
  type?: ExamType
}

/** The fields that the student typed for one row. The others still follow the list and the other answers. */
export type Mend = Partial<ExamDetails>

/** The questions that have fixed answers. */
export const OPTIONS = {
  /** Whether the quotes that swallow an exam are only text, or make one cell. */
  quotes: ['rows', 'oneCell'],
  dateOrder: ['dayFirst', 'monthFirst'],
  highGrades: ['lode', 'invalid'],
  /** Whether the grades marked with a star count in the means. */
  starred: ['inAverage', 'outOfAverage'],
  /** Whether an exam that a text shows again, as screenshots that overlap do, counts again. */
  repeats: ['once', 'eachTime'],
  /** Whether a card's first values stand above its name, or all of them follow it. */
  cardOrder: ['valuesFirst', 'nameFirst']
} as const

/** What the student has said about a list. */
export type Answers = { [Kind in keyof typeof OPTIONS]?: (typeof OPTIONS)[Kind][number] } & {
  /** Meanings by the column's place. Null ignores the column. */
  columns?: Record<number, Meaning | null>
  fillIn?: FillIn
  /** By line. */
  mends?: ReadonlyMap<number, Mend>
}

/** A `required` question holds the import back until it is answered. The others offer a way to read invalid rows. */
export type Question = { required: boolean } & (
  | { kind: 'quotes'; line: number; swallowedLine: number }
  | { kind: 'rivalColumns' | 'missingColumn'; column: Column; places: number[] }
  | { kind: 'dateOrder'; line: number; date: string }
  | { kind: 'highGrades'; count: number }
  | { kind: 'starred' | 'repeats'; count: number; line: number }
  | { kind: 'cardOrder'; line: number; value: string; name: string }
)

/** A question about a column is no longer asked once it has its answer. */
export const isOpen = (question: Question, answers: Answers) =>
  question.required && ('places' in question || !answers[question.kind])
