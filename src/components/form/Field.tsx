import { type ReactNode, use } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { FieldFocusContext } from '@/hooks/fieldFocus'
import { space } from '@/theme'
import { AppText, Caption } from '../basics/AppText'
import { Announcement } from '../feedback/Announcement'

export type FieldProps = { field: string; label: string; error?: string; hint?: string }

export const errorIdOf = (field: string) => `error-${field}`

export function FieldError({ field, error }: Pick<FieldProps, 'field' | 'error'>) {
  if (!error) return null
  return (
    <Announcement id={errorIdOf(field)} testID={errorIdOf(field)} color="error">
      {error}
    </Announcement>
  )
}

type Props = Omit<FieldProps, 'label'> & {
  label?: string
  children: ReactNode
}

export function Field({ field, label, error, hint, children }: Props) {
  const focus = use(FieldFocusContext)
  return (
    <View ref={(box) => focus?.setBox(field, box)} collapsable={false} style={styles.field}>
      {/* A browser reads the control's own label. A phone skips that of a radio group or a date picker. */}
      {label && (
        <AppText aria-hidden={Platform.OS === 'web'} font="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      <FieldError field={field} error={error} />
      {hint && <Caption testID={`hint-${field}`}>{hint}</Caption>}
    </View>
  )
}

/** Shows what follows from a field, below it. The form keeps it in sight while that field is typed in. */
export function FieldOutcome({ field, children }: { field: string; children: ReactNode }) {
  const focus = use(FieldFocusContext)
  return (
    <View ref={(box) => focus?.setOutcome(field, box)} collapsable={false}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.tight }
})
