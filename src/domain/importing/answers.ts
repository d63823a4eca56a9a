import type { CalendarDay } from '../calendarDay'
import type { ExamDetails, ExamType } from '../exams/exam'
import type { Column } from '../exams/examFields'
import type { Meaning } from './cells/titles'

/** One value for each required column that a list lacks. The date also serves the passes that have none. */
export type FillIn = {
  /** Null leaves the date unknown. */
  date?: CalendarDay | null
  credits?: number
  course_year?: number | 'fromDates'
  type?: ExamType
}

/** The fields that the student typed for one row. The others still follow the list and the other answers. */
export type RowEdit = Partial<ExamDetails>

export type CheckAnswer = 'passed' | 'outOfAverage' | 'notPassed'

/** Why a row must be checked. One tap confirms every row that has a `proposal`. */
export type Doubt = {
  reason: 'leftovers' | 'pass' | 'numbers' | 'gradeOrDay' | 'rowNumber' | 'name' | 'namesake'
  proposal?: CheckAnswer
  /** Another line that speaks of the row. */
  context?: string
}

/** What a word that we do not know, such as `RC`, may mean as a result. */
export const RESULT_MEANINGS = ['idoneita', 'riconosciuto', 'notPassed', 'other'] as const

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
  /** What counts of an exam that is followed by its parts. */
  parts: ['whole', 'parts', 'both'],
  /** Whether a card's first values stand above its name, or all of them follow it. */
  cardOrder: ['valuesFirst', 'nameFirst']
} as const

/** What the student has said about a list. */
export type Answers = { [Kind in keyof typeof OPTIONS]?: (typeof OPTIONS)[Kind][number] } & {
  /** Meanings by the column's index. Null ignores the column. */
  columns?: Record<number, Meaning | null>
  fillIn?: FillIn
  /** By line. */
  edits?: ReadonlyMap<number, RowEdit>
  /** By line. */
  checks?: ReadonlyMap<number, CheckAnswer>
  /** By the word, in capitals. */
  resultWords?: ReadonlyMap<string, (typeof RESULT_MEANINGS)[number]>
}

/** A `required` question holds the import back until it is answered. The others offer a way to read invalid rows. */
export type Question = { required: boolean } & (
  | { kind: 'quotes'; line: number; swallowedLine: number }
  | { kind: 'rivalColumns' | 'missingColumn'; column: Column; indexes: number[] }
  | { kind: 'flagColumn'; indexes: [number] }
  | { kind: 'resultWord'; word: string; count: number; line: number }
  | { kind: 'dateOrder'; line: number; date: string }
  | { kind: 'highGrades'; count: number }
  | { kind: 'starred' | 'repeats' | 'parts'; count: number; line: number }
  | { kind: 'cardOrder'; line: number; value: string; name: string }
)

/** A question about a column is no longer asked once it has its answer. */
export function answerTo(question: Question, answers: Answers) {
  if ('indexes' in question) return undefined
  return question.kind === 'resultWord' ? answers.resultWords?.get(question.word) : answers[question.kind]
}

export const isOpen = (question: Question, answers: Answers) =>
  question.required && !answerTo(question, answers)

/** One question for all these rows, or none if there are none. */
export const questionOn = (kind: 'starred' | 'repeats' | 'parts', rows: { line: number }[]): Question[] =>
  rows[0] ? [{ kind, required: true, count: rows.length, line: rows[0].line }] : []

/** Gives a column its meaning, which no other column then keeps. */
export function columnAnswer(
  { columns = {} }: Answers,
  index: number,
  meaning: Meaning | 'ignored'
): Answers {
  const others = Object.entries(columns).filter(([, chosen]) => chosen !== meaning)
  return { columns: { ...Object.fromEntries(others), [index]: meaning === 'ignored' ? null : meaning } }
}
