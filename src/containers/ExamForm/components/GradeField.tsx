import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { Field } from '@/components/form/Field'
import { StepButton } from '@/components/form/StepButton'
import { Toggle } from '@/components/form/Toggle'
import { surfaces } from '@/components/layout/surfaces'
import { GRADE_RANGE } from '@/domain/exam'
import { allowsLode, stepGrade } from '@/domain/examDraft'
import { space } from '@/theme'
import type { ExamDraftForm } from '../hooks/useExamForm'
import { RangeInput } from '@/components/form/RangeInput'

export function GradeField({ form, onSubmit }: { form: ExamDraftForm; onSubmit: () => void }) {
  const { t } = useTranslation()
  const field = { ...form.typed('grade'), label: t('form.grade') }
  const step = (direction: 1 | -1) => form.change({ grade: stepGrade(form.draft.grade, direction) })

  return (
    <Field {...field}>
      <View style={[surfaces.wrappingRow, styles.row]}>
        <View style={styles.stepper}>
          <StepButton
            testID="grade-down"
            icon="remove"
            label={t('form.lowerGrade')}
            onStep={() => step(-1)}
          />
          <RangeInput
            {...field}
            range={GRADE_RANGE}
            // A browser's Enter submits a form. A phone's Done only puts the keypad away, to reach the fields below.
            onSubmitEditing={Platform.OS === 'web' ? onSubmit : Keyboard.dismiss}
          />
          <StepButton testID="grade-up" icon="add" label={t('form.raiseGrade')} onStep={() => step(1)} />
        </View>
        {allowsLode(form.draft) && (
          <Toggle
            testID="field-lode"
            label={t('form.lode')}
            on={form.draft.lode}
            onChange={(lode) => form.change({ lode })}
          />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', gap: space.choices }
})
