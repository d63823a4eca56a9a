import type { CalendarDay } from '@/domain/calendarDay'
import type { FieldProps } from './Field'

export type DateInputProps = FieldProps & {
  day: CalendarDay
  latestDay: CalendarDay
  onChange: (day: CalendarDay) => void
  onBlur: () => void
}
