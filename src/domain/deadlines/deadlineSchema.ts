import { object, type ObjectSchema, string } from 'yup'
import { isCalendarDay } from '../calendarDay'
import { anyDay, dependingOn, flag, text, wholeNumber } from '../validation'
import { type Deadline, DEADLINE_CREDITS_RANGE, DEADLINE_NAME_MAX_LENGTH } from './deadline'

export const deadlineSchema: ObjectSchema<Deadline> = object({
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
