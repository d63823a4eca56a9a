import { type ReactNode, use } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { FieldFocusContext } from '@/hooks/fieldFocus'
import { space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Announcement } from '../feedback/Announcement'

export type FieldProps = { field: string; label: string; error?: string }

export const errorIdOf = (field: string) => `error-${field}`

/** A control with its label above and its error or hint below. */
export function Field({
  field,
  label,
  error,
  hint,
  children
}: FieldProps & { hint?: string; children: ReactNode }) {
  const focus = use(FieldFocusContext)
  return (
    <View ref={(box) => focus?.setBox(field, box)} collapsable={false} style={styles.field}>
      {/* A browser reads the control's own label. A phone skips that of a radio group or a date picker. */}
      <AppText aria-hidden={Platform.OS === 'web'} font="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error && (
        <Announcement id={errorIdOf(field)} testID={errorIdOf(field)} font="meta" color="error">
          {error}
        </Announcement>
      )}
      {hint && (
        <AppText testID={`hint-${field}`} font="meta" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.tight }
})
