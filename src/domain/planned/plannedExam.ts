import type { CalendarDay } from '../calendarDay'
import type { Attempt } from '../exams/attempt'
import type { Course, Exam } from '../exams/exam'

export const MAX_PLANNED = 200

/** These are the course fields that planning an exam asks for. The others are known once it has been in the Exam Form. */
export const PLANNED_COURSE_FIELDS = ['name', 'credits', 'notes'] as const

/** This is an exam still to take. `grade` is the one tried on What if, and counts nowhere else. */
export type PlannedExam = Partial<Course> &
  Pick<Course, (typeof PLANNED_COURSE_FIELDS)[number]> & {
    id: string
    /** Tells whether its result will enter the means. */
    graded: boolean
    grade: number | null
    lode: boolean
    date: CalendarDay | null
    /** They are ordered oldest first. */
    attempts: readonly Attempt[]
  }

/** These are the recorded exams and the planned ones, which saving an exam changes together. */
export type ExamLists = { exams: readonly Exam[]; planned: readonly PlannedExam[] }
