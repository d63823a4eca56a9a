import { use } from 'react'
import { Platform } from 'react-native'
import { Entry, type EntryProps } from './Entry'
import { FieldFocusContext } from './fieldFocus'
import { errorIdOf, type FieldProps } from './Labelled'

export type FieldEntryProps = FieldProps &
  EntryProps & {
    /** The field that the return key moves to. */
    next?: string
  }

/** A text input that belongs to a form. */
export function FieldEntry({ field, label, error, next, onBlur, ...entry }: FieldEntryProps) {
  const focus = use(FieldFocusContext)
  const returnKey: EntryProps = next
    ? { enterKeyHint: 'next', onSubmitEditing: () => focus?.moveTo(next) }
    : { enterKeyHint: entry.multiline ? 'enter' : 'done' }
  return (
    <Entry
      ref={(input) => focus?.setInput(field, input)}
      testID={`field-${field}`}
      aria-label={label}
      accessibilityHint={error}
      invalid={!!error}
      submitBehavior={entry.multiline ? 'newline' : 'submit'}
      // The web build knows `blurOnSubmit` and not `submitBehavior`.
      {...Platform.select({
        web: { 'aria-invalid': !!error, 'aria-describedby': error && errorIdOf(field), blurOnSubmit: false }
      })}
      {...returnKey}
      {...entry}
      onFocus={() => focus?.entered(field)}
      onBlur={(event) => {
        focus?.left(field)
        onBlur?.(event)
      }}
    />
  )
}
