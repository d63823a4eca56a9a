import type { CalendarDay } from '@/domain/calendarDay'
import type { FieldProps } from './Field'

export type DateInputProps = FieldProps & {
  /** Empty while there is none. */
  value: CalendarDay
  latestDay: CalendarDay
  onChangeText: (day: CalendarDay) => void
  onBlur: () => void
}
