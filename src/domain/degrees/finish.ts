import { object, type ObjectSchema } from 'yup'
import { type CalendarDay, isCalendarDay } from '../calendarDay'
import { dependingOn, flag, pastDay, wholeNumber } from '../validation'

export const MARK_RANGE = { min: 66, max: 110 }

export type Finish = { date: CalendarDay; mark: number; lode: boolean }

export const finishSchema: ObjectSchema<Finish> = object({
  date: pastDay,
  mark: wholeNumber(MARK_RANGE).required('missing'),
  lode: dependingOn('mark', flag, (lode, mark) =>
    mark === MARK_RANGE.max ? lode : lode.oneOf([false], 'contradictory')
  )
})

export const isAfterFinish = (finished: Finish | null, day: CalendarDay) =>
  finished !== null && isCalendarDay(day) && day > finished.date
