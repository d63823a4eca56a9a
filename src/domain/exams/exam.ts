import type { CalendarDay } from '../calendarDay'
import type { Attempt } from './attempt'

export const RESULT_KINDS = ['grade', 'idoneita', 'riconosciuto'] as const
export const EXAM_TYPES = ['mandatory', 'elective', 'other'] as const
export const COURSE_YEARS = [1, 2, 3, 4, 5, 6] as const

export const GRADE_RANGE = { min: 18, max: 30 }
export const CREDITS_RANGE = { min: 1, max: 30 }
export const NAME_MAX_LENGTH = 120
export const NOTES_MAX_LENGTH = 500

export type ResultKind = (typeof RESULT_KINDS)[number]
export type ExamType = (typeof EXAM_TYPES)[number]

/** This is what a recorded exam and an exam to take share. Every field here survives a move between the two lists. */
export type Course = {
  name: string
  credits: number
  resultKind: ResultKind
  courseYear: number
  examType: ExamType
  notes: string | null
  /** It is false on a graded exam that the student keeps out of the means, and absent otherwise. */
  inAverage?: boolean
  /** It is true on a recognised exam that stands for an internship or an idoneità, and absent otherwise. */
  replacesUngraded?: boolean
}

export type ExamDetails = Course & {
  date: CalendarDay
  /** It is true if nobody gave a date. `date` is then the day of the import, and the exam was passed on some day up to it. */
  dateUnknown?: boolean
  grade: number | null
  lode: boolean
}

export type Exam = ExamDetails & {
  id: string
  createdAt: string
  updatedAt: string
  /** These are the sittings before the one that passed it. The field is absent if there were none. */
  attempts?: readonly Attempt[]
  /** This is the name under which a list last gave it, so that the list still finds it after a rename. */
  importedAs?: string
}

export const RESULT_FIELDS = ['resultKind', 'grade', 'lode', 'inAverage', 'replacesUngraded'] as const

export const SCORE_FIELDS = ['credits', ...RESULT_FIELDS] as const

export type ExamScore = Pick<ExamDetails, (typeof SCORE_FIELDS)[number]>

export const gradeText = (grade: number, lode: boolean) => `${grade}${lode ? 'L' : ''}`

/** Returns why an exam stays out of the means, or null if it enters them. Every figure and explanation follows this. */
export function exclusionOf({ grade, inAverage }: Pick<ExamScore, 'grade' | 'inAverage'>) {
  if (grade === null) return 'ungraded'
  return inAverage === false ? 'switchedOff' : null
}

export const isInAverage = <Score extends Pick<ExamScore, 'grade' | 'inAverage'>>(
  exam: Score
): exam is Score & { grade: number } => exclusionOf(exam) === null

export const isSwitchedOff = (exam: Pick<ExamScore, 'grade' | 'inAverage'>) =>
  exclusionOf(exam) === 'switchedOff'

/** A recognised exam takes the place of a graded one, unless the student says otherwise. */
export const replacesGraded = (exam: Partial<Pick<Course, 'resultKind' | 'replacesUngraded'>>) =>
  exam.resultKind === 'riconosciuto' && !exam.replacesUngraded

export const LODE_SUFFIXES = ['l', 'lode', 'e l', 'e lode', 'con l', 'con lode']

export const spellsLodeOf = (topMark: number, text: string) =>
  new RegExp(`^${topMark} ?(?:${LODE_SUFFIXES.join('|')})$`, 'i').test(text.trim())
