import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { Field } from '@/components/form/Field'
import type { FormInputProps } from '@/components/form/FormInput'
import { RangeInput } from '@/components/form/RangeInput'
import { StepButton } from '@/components/form/StepButton'
import { Toggle } from '@/components/form/Toggle'
import { surfaces } from '@/components/layout/surfaces'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { allowsLode, stepGrade } from '@/domain/exams/examDraft'
import { space } from '@/theme'

type Props = FormInputProps & {
  value: string
  onChangeText: (grade: string) => void
  lode: boolean
  onChangeLode: (lode: boolean) => void
  onSubmit: () => void
}

export function GradeField({ lode, onChangeLode, onSubmit, ...input }: Props) {
  const { t } = useTranslation()
  const step = (direction: 1 | -1) => input.onChangeText(stepGrade(input.value, direction))

  return (
    <Field field={input.field} label={input.label} error={input.error}>
      <View style={[surfaces.wrappingRow, styles.row]}>
        <View style={styles.stepper}>
          <StepButton
            testID="grade-down"
            icon="remove"
            label={t('form.lowerGrade')}
            onStep={() => step(-1)}
          />
          <RangeInput
            {...input}
            range={GRADE_RANGE}
            // A browser's Enter submits a form. A phone's Done only puts the keypad away, to reach the fields below.
            onSubmitEditing={Platform.OS === 'web' ? onSubmit : Keyboard.dismiss}
          />
          <StepButton testID="grade-up" icon="add" label={t('form.raiseGrade')} onStep={() => step(1)} />
        </View>
        {allowsLode({ grade: input.value }) && (
          <Toggle testID="field-lode" label={t('form.lode')} on={lode} onChange={onChangeLode} />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', gap: space.choices }
})
