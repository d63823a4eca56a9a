import { EARLIEST_DAY, isCalendarDay } from './calendarDay'
import {
  COURSE_YEARS,
  CREDITS_RANGE,
  EXAM_TYPES,
  type Exam,
  type ExamDetails,
  GRADE_RANGE,
  NAME_MAX_LENGTH,
  NOTES_MAX_LENGTH,
  RESULT_KINDS
} from './exam'
import { checkChoice, checkText, checkWholeNumber, isObject, optional, type Rules } from './rules'

const COURSE_YEAR_RANGE = { min: 1, max: COURSE_YEARS.length }

/** What holds for every exam, entered or stored. The clock has no part in it. */
export const examRules: Rules<ExamDetails> = {
  name: ({ name }) => checkText(name || null, NAME_MAX_LENGTH),
  date: ({ date }) => {
    if (!date) return 'missing'
    if (!isCalendarDay(date)) return 'invalid'
    return date < EARLIEST_DAY ? 'outOfRange' : null
  },
  credits: ({ credits }) => checkWholeNumber(credits, CREDITS_RANGE),
  resultKind: ({ resultKind }) => checkChoice(resultKind, RESULT_KINDS),
  grade: ({ resultKind, grade }) => {
    if (resultKind === 'grade') return checkWholeNumber(grade, GRADE_RANGE)
    return grade === null ? null : 'invalid'
  },
  lode: ({ lode, grade }) => {
    if (typeof lode !== 'boolean') return 'invalid'
    return lode && grade !== GRADE_RANGE.max ? 'needsThirty' : null
  },
  courseYear: ({ courseYear }) => checkWholeNumber(courseYear, COURSE_YEAR_RANGE),
  examType: ({ examType }) => checkChoice(examType, EXAM_TYPES),
  notes: ({ notes }) => optional(checkText(notes, NOTES_MAX_LENGTH))
}

const everyRule = Object.values(examRules)

export const isExam = (entry: unknown): entry is Exam =>
  isObject(entry) &&
  typeof entry.id === 'string' &&
  typeof entry.createdAt === 'string' &&
  typeof entry.updatedAt === 'string' &&
  everyRule.every((rule) => rule(entry) === null)
