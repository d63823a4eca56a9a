import { type CSSProperties, type SyntheticEvent, use, useLayoutEffect, useRef } from 'react'
import { dayAfter, EARLIEST_DAY, UNREADABLE_DAY } from '@/domain/calendarDay'
import { FieldFocusContext } from '@/hooks/fieldFocus'
import { useToday } from '@/hooks/useToday'
import { colors, fonts, radii, sizes, space, systemFontFamily } from '@/theme'
import type { DateInputProps } from './DateInput'
import { errorIdOf } from './Field'

export function DateInput(props: DateInputProps) {
  const { field, label, error, value: day, earliestDay, latestDay, onChangeText, onBlur } = props
  const today = useToday()
  const focus = use(FieldFocusContext)
  const inputRef = useRef<HTMLInputElement>(null)

  // React would copy a `value` prop to the default value, to which Reset in iOS's picker returns instead of clearing.
  useLayoutEffect(() => {
    const input = inputRef.current
    if (input && day !== UNREADABLE_DAY && input.value !== day) input.value = day
  }, [day])

  function report({ currentTarget: { value, validity } }: SyntheticEvent<HTMLInputElement>) {
    const typed = validity.badInput ? UNREADABLE_DAY : value
    if (typed !== day) onChangeText(typed)
  }

  return (
    <input
      ref={(input) => {
        inputRef.current = input
        focus?.setInput(field, input)
      }}
      type="date"
      data-testid={`field-${field}`}
      aria-label={label}
      aria-invalid={!!error}
      aria-describedby={error && errorIdOf(field)}
      min={earliestDay ?? EARLIEST_DAY}
      max={latestDay ?? dayAfter(today)}
      onChange={report}
      // A half-typed date has no value, and so is no change.
      onKeyUp={report}
      onBlur={onBlur}
      style={{ ...style, borderColor: error ? colors.error : colors.inputFill }}
    />
  )
}

const style: CSSProperties = {
  // With its own look, iOS ignores `boxSizing`, and the field overflows the form.
  appearance: 'none',
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.control,
  padding: `0 ${space.medium}px`,
  borderWidth: 1.5,
  borderStyle: 'solid',
  borderRadius: radii.input,
  outlineColor: colors.primary,
  background: colors.inputFill,
  color: colors.text,
  fontFamily: systemFontFamily,
  ...fonts.input
}
