import type { CalendarDay } from '@/domain/calendarDay'
import type { FieldProps } from './Labelled'

export type DayInputProps = FieldProps & {
  day: CalendarDay
  latestDay: CalendarDay
  onChange: (day: CalendarDay) => void
  onBlur: () => void
}
