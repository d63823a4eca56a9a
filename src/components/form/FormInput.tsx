import { use, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform } from 'react-native'
import type { Range } from '@/domain/validation'
import { FieldFocusContext } from '@/hooks/fieldFocus'
import { FOCUS_AFTER_PAINT } from '@/services/keyboardFocus'
import { afterPaint } from '@/services/scheduling'
import { errorIdOf, type FieldProps } from './Field'
import { Input, type InputProps } from './Input'

export type FormInputProps = FieldProps & InputProps & { next?: string }

export const rangeProps = ({ min, max }: Range): InputProps => ({
  inputMode: 'numeric',
  placeholder: `${min}–${max}`
})

export function FormInput(props: FormInputProps) {
  const { field, label, error, next, autoFocus, onBlur, onChangeText, ...entry } = props
  const { t } = useTranslation()
  const focus = use(FieldFocusContext)
  useEffect(() => {
    if (autoFocus && FOCUS_AFTER_PAINT) return afterPaint(() => focus?.startAt(field))
  }, [autoFocus, focus, field])
  const returnKey: InputProps = next
    ? { enterKeyHint: 'next', onSubmitEditing: () => focus?.moveTo(next) }
    : entry.multiline
      ? { enterKeyHint: 'enter' }
      : { enterKeyHint: 'done', onSubmitEditing: Keyboard.dismiss }
  return (
    <Input
      ref={(input) => focus?.setInput(field, input)}
      testID={`field-${field}`}
      aria-label={label}
      accessibilityHint={error}
      autoFocus={autoFocus && !FOCUS_AFTER_PAINT}
      invalid={!!error}
      submitBehavior={entry.multiline ? 'newline' : 'submit'}
      // The web build knows `blurOnSubmit` and not `submitBehavior`.
      {...Platform.select({
        web: { 'aria-invalid': !!error, 'aria-describedby': error && errorIdOf(field), blurOnSubmit: false }
      })}
      // iOS's number pads have no return key, and React Native's bar above them speaks only English.
      inputAccessoryViewButtonLabel={t(next ? 'keyboard.next' : 'keyboard.done')}
      {...returnKey}
      {...entry}
      onChangeText={(text) => {
        onChangeText?.(text)
        focus?.typedIn(field)
      }}
      onFocus={() => focus?.entered(field)}
      onBlur={(event) => {
        focus?.left(field)
        onBlur?.(event)
      }}
    />
  )
}
