import { type InferType, object, string } from 'yup'
import { type CalendarDay, isCalendarDay, joinDay } from '../calendarDay'
import { anyDay, dependingOn, flag, text, wholeNumber } from '../validation'

export const MAX_DEADLINES = 20
export const DEADLINE_CREDITS_RANGE = { min: 1, max: 400 }
export const DEADLINE_NAME_MAX_LENGTH = 60

export const deadlineSchema = object({
  id: string().typeError('invalid').defined('invalid'),
  name: text(DEADLINE_NAME_MAX_LENGTH).nullable().defined('invalid'),
  credits: wholeNumber(DEADLINE_CREDITS_RANGE).required('missing'),
  from: dependingOn('by', anyDay.nullable().defined('invalid'), (from, by) =>
    from.test('order', 'contradictory', (day) => !day || !isCalendarDay(by) || day <= by)
  ),
  by: anyDay.required('missing'),
  countsRecognised: flag,
  dismissed: flag.optional()
})

export type Deadline = InferType<typeof deadlineSchema>

export const STARTING_POINTS = ['scholarship', 'noTaxArea'] as const
export type StartingPoint = (typeof STARTING_POINTS)[number]

/** Both end on the next 10 August, which may be today. */
export function usualDays(point: StartingPoint, today: CalendarDay): Pick<Deadline, 'from' | 'by'> {
  const thisYear = Number(today.slice(0, 4))
  const year = today > joinDay(thisYear, 8, 10) ? thisYear + 1 : thisYear
  return { from: point === 'noTaxArea' ? joinDay(year - 1, 8, 11) : null, by: joinDay(year, 8, 10) }
}
