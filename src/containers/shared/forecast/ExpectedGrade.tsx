import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { RadioGroup } from '@/components/form/RadioGroup'
import { GRADE_RANGE, gradeText } from '@/domain/exams/exam'
import { type Expectation, OPEN } from '@/domain/graduation/plannedExams'
import { sizes, useTextWidth } from '@/theme'

const { min, max } = GRADE_RANGE

const CHOICES: Expectation[] = [
  ...Array.from({ length: max - min + 1 }, (_, index) => ({ ...OPEN, grade: min + index })),
  { ...OPEN, grade: max, lode: true },
  OPEN,
  { ...OPEN, graded: false }
]

function keyOf({ graded, grade, lode }: Expectation) {
  if (!graded) return 'ungraded'
  return grade === null ? 'open' : gradeText(grade, lode)
}

export function expectationText(t: TFunction, expectation: Expectation) {
  const key = keyOf(expectation)
  return key === 'open' || key === 'ungraded' ? t(`planned.${key}`) : key
}

type Props = Expectation & { onChoose: (expectation: Expectation) => void }

/** Every grade is one tap away, so that trying several is quick. */
export function ExpectedGrade({ onChoose, ...expectation }: Props) {
  const { t } = useTranslation()
  const minWidth = Math.max(sizes.touch, useTextWidth(36))
  return (
    <RadioGroup
      testID="field-expected"
      label={t('planned.expected')}
      choices={CHOICES.map((value) => ({
        value,
        label: expectationText(t, value),
        testID: `expected-${keyOf(value)}`
      }))}
      selected={CHOICES.find((choice) => keyOf(choice) === keyOf(expectation)) ?? null}
      onChoose={onChoose}
      choiceStyle={{ minWidth }}
    />
  )
}
