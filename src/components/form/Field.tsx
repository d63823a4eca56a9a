import { type ReactNode, use } from 'react'
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { FieldFocusContext } from '@/hooks/fieldFocus'
import { space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Announcement } from '../feedback/Announcement'

export type FieldProps = { field: string; label: string; error?: string }

export const errorIdOf = (field: string) => `error-${field}`

export function FieldError({ field, error }: Pick<FieldProps, 'field' | 'error'>) {
  if (!error) return null
  return (
    <Announcement id={errorIdOf(field)} testID={errorIdOf(field)} font="meta" color="error">
      {error}
    </Announcement>
  )
}

type Props = Omit<FieldProps, 'label'> & {
  /** It is absent where the control above names this one. */
  label?: string
  hint?: string
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Field({ field, label, error, hint, style, children }: Props) {
  const focus = use(FieldFocusContext)
  return (
    <View ref={(box) => focus?.setBox(field, box)} collapsable={false} style={[styles.field, style]}>
      {/* A browser reads the control's own label. A phone skips that of a radio group or a date picker. */}
      {label && (
        <AppText aria-hidden={Platform.OS === 'web'} font="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      <FieldError field={field} error={error} />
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
