import type { CalendarDay } from './calendarDay'
import type { ExamDetails } from './exam'
import { examRules } from './examRules'
import { schemaOf } from './schema'

/** The one schema for entered exams, from the form and from CSV alike. */
export const examSchema = (latestDay: CalendarDay) =>
  schemaOf<ExamDetails>({
    ...examRules,
    date: (candidate) => examRules.date(candidate) ?? (String(candidate.date) > latestDay ? 'future' : null)
  })
