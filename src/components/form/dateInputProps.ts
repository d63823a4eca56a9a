import type { CalendarDay } from '@/domain/calendarDay'
import type { FieldProps } from './Field'

export type DateInputProps = FieldProps & {
  /** It is empty while there is no day. */
  value: CalendarDay
  earliestDay?: CalendarDay
  latestDay: CalendarDay
  onChangeText: (day: CalendarDay) => void
  onBlur: () => void
}
