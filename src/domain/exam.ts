import type { CalendarDay } from './calendarDay'

export const RESULT_KINDS = ['grade', 'idoneita', 'riconosciuto'] as const
export const EXAM_TYPES = ['mandatory', 'elective', 'other'] as const
export const COURSE_YEARS = [1, 2, 3, 4, 5, 6] as const

export const GRADE_RANGE = { min: 18, max: 30 }
export const CREDITS_RANGE = { min: 1, max: 30 }
export const NAME_MAX_LENGTH = 120
export const NOTES_MAX_LENGTH = 500

export type ResultKind = (typeof RESULT_KINDS)[number]
export type ExamType = (typeof EXAM_TYPES)[number]

/** What a student enters about an exam. */
export type ExamDetails = {
  name: string
  date: CalendarDay
  credits: number
  resultKind: ResultKind
  grade: number | null
  lode: boolean
  courseYear: number
  examType: ExamType
  notes: string | null
}

export type Exam = ExamDetails & { id: string; createdAt: string; updatedAt: string }

/** The part of an exam that the statistics depend on. */
export type ExamScore = Pick<ExamDetails, 'credits' | 'resultKind' | 'grade' | 'lode'>

export const gradeText = (grade: number, lode: boolean) => `${grade}${lode ? 'L' : ''}`
