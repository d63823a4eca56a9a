import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { FormInput, type FormInputProps } from '@/components/form/FormInput'
import { StepButton } from '@/components/form/StepButton'
import { Row } from '@/components/layout/Boxes'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { stepGrade } from '@/domain/exams/examDraft'
import { FieldFocusContext } from '@/hooks/fieldFocus'
import { fonts, HERO_MAX_SCALE, useTextScale } from '@/theme'

export type GradeStepperProps = FormInputProps & {
  value: string
  onChangeText: (grade: string) => void
  onSubmit?: () => void
}

type Props = GradeStepperProps & {
  isLarge?: boolean
  /** If it is given, the first step from an empty field lands here. */
  start?: number
}

export function GradeStepper({ isLarge, start, onSubmit, ...input }: Props) {
  const { t } = useTranslation()
  const focus = use(FieldFocusContext)
  const width = (isLarge ? 76 : 52) * Math.min(useTextScale(), HERO_MAX_SCALE)
  const isEmpty = input.value === ''

  function step(direction: 1 | -1) {
    input.onChangeText(isEmpty && start ? String(start) : stepGrade(input.value, direction))
    focus?.typedIn(input.field)
  }

  return (
    <Row gap="choices">
      <StepButton testID="grade-down" icon="remove" label={t('form.lowerGrade')} onStep={() => step(-1)} />
      <FormInput
        {...input}
        inputMode="numeric"
        placeholder={isLarge ? `${GRADE_RANGE.min}–${GRADE_RANGE.max}` : '–'}
        maxFontSizeMultiplier={HERO_MAX_SCALE}
        selectTextOnFocus={!isEmpty}
        // A browser's Enter submits a form. A phone's Done only puts the keypad away, to reach the fields below.
        onSubmitEditing={(Platform.OS === 'web' && onSubmit) || Keyboard.dismiss}
        style={[
          styles.input,
          { width },
          isLarge && styles.tall,
          !isEmpty && (isLarge ? styles.large : styles.small)
        ]}
      />
      <StepButton testID="grade-up" icon="add" label={t('form.raiseGrade')} onStep={() => step(1)} />
    </Row>
  )
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingVertical: 0, textAlign: 'center' },
  tall: { minHeight: 54 },
  large: fonts.grade,
  small: fonts.figure
})
