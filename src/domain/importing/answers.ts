import type { CalendarDay } from '../calendarDay'
import type { ExamDetails, ExamType } from '../exams/exam'
import type { Column } from '../exams/examFields'
import type { Meaning } from './cells/titles'

/** Each required column that a list lacks gets one value. The date also serves the passes that have none. */
export type FillIn = {
  /** Null leaves the date unknown. */
  date?: CalendarDay | null
  credits?: number
  course_year?: number | 'fromDates'
  type?: ExamType
}

/** An edit holds only what the student typed, so the other fields still follow the list and the other answers. */
export type RowEdit = Partial<ExamDetails>

export type CheckAnswer = 'passed' | 'outOfAverage' | 'notPassed'

/** A row with a doubt must be checked. One tap confirms every row that has a `proposal`. */
export type Doubt = {
  reason: 'leftovers' | 'pass' | 'numbers' | 'gradeOrDay' | 'rowNumber' | 'name' | 'namesake'
  proposal?: CheckAnswer
  /** This is another line that speaks of the row. */
  context?: string
}

/** A word that we do not know, such as `RC`, may mean one of these as a result. */
export const RESULT_MEANINGS = ['idoneita', 'riconosciuto', 'notPassed', 'other'] as const

export const OPTIONS = {
  /** Quotes that swallow an exam are only text, or make one cell. */
  quotes: ['rows', 'oneCell'],
  dateOrder: ['dayFirst', 'monthFirst'],
  highGrades: ['lode', 'invalid'],
  /** A star beside a grade may mean that it does not count in the means. */
  starred: ['inAverage', 'outOfAverage'],
  /** A text may show an exam again, as screenshots that overlap do. */
  repeats: ['once', 'eachTime'],
  /** An exam may be followed by its parts, which have results too. */
  parts: ['whole', 'parts', 'both'],
  /** A card's first values stand above its name, or all of them follow it. */
  cardOrder: ['valuesFirst', 'nameFirst']
} as const

export type Answers = { [Kind in keyof typeof OPTIONS]?: (typeof OPTIONS)[Kind][number] } & {
  /** The key is a column's index here, and a row's line in `edits` and `checks`. Null ignores the column. */
  columns?: Record<number, Meaning | null>
  fillIn?: FillIn
  edits?: ReadonlyMap<number, RowEdit>
  checks?: ReadonlyMap<number, CheckAnswer>
  /** The key is the word in capitals. */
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

export const questionOn = (kind: 'starred' | 'repeats' | 'parts', rows: { line: number }[]): Question[] =>
  rows[0] ? [{ kind, required: true, count: rows.length, line: rows[0].line }] : []

export function columnAnswer(
  { columns = {} }: Answers,
  index: number,
  meaning: Meaning | 'ignored'
): Answers {
  const others = Object.entries(columns).filter(([, chosen]) => chosen !== meaning)
  return { columns: { ...Object.fromEntries(others), [index]: meaning === 'ignored' ? null : meaning } }
}
