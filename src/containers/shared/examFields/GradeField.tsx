import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Field } from '@/components/form/Field'
import { Toggle } from '@/components/form/Toggle'
import { surfaces } from '@/components/layout/Boxes'
import { allowsLode } from '@/domain/exams/examDraft'
import { space, useLargeText } from '@/theme'
import { GradeStepper, type GradeStepperProps } from './GradeStepper'

type Props = GradeStepperProps & {
  lode: boolean
  onChangeLode: (lode: boolean) => void
  /** It is set where the control above already says that this is the grade. */
  hidesLabel?: boolean
}

/** The stepper stays in the middle when the lode switch appears beside it, so nothing moves under the finger. */
export function GradeField({ lode, onChangeLode, hidesLabel, ...input }: Props) {
  const { t } = useTranslation()
  const hasLargeText = useLargeText()
  return (
    <Field field={input.field} label={hidesLabel ? undefined : input.label} error={input.error}>
      <View style={hasLargeText ? styles.column : surfaces.row}>
        {!hasLargeText && <View style={surfaces.fill} />}
        <GradeStepper {...input} isLarge />
        <View style={!hasLargeText && styles.side}>
          {allowsLode({ grade: input.value }) && (
            <Toggle
              testID="field-lode"
              label={t('form.lode')}
              stacked={!hasLargeText}
              on={lode}
              onChange={onChangeLode}
            />
          )}
        </View>
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: space.tight },
  side: { flex: 1, alignItems: 'flex-end' }
})
