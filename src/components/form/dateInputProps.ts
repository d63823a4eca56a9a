import type { CalendarDay } from '@/domain/calendarDay'
import type { FieldProps } from './Field'

export type DateInputProps = FieldProps & {
  /** Empty for an imported row whose date could not be read. */
  value: CalendarDay
  latestDay: CalendarDay
  onChangeText: (day: CalendarDay) => void
  onBlur: () => void
}
