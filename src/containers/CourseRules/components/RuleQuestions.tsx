import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type InputProps, inputStyles } from '@/components/form/Input'
import { InputField } from '@/components/form/InputField'
import { RadioField, RadioGroup } from '@/components/form/RadioGroup'
import { Card, surfaces } from '@/components/layout/Boxes'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { DEGREE_SCALE } from '@/domain/exams/statistics'
import { type CourseRules, DROP_UNITS, MEAN_KINDS, ROUNDINGS } from '@/domain/graduation/courseRules'
import { type RulesDraft, type TypedRule, validateRules } from '@/domain/graduation/rulesDraft'
import type { DraftForm } from '@/hooks/useDraftForm'
import { useTextWidth } from '@/theme'
import { ruleErrorText } from '../ruleErrorText'

type Props = { form: DraftForm<RulesDraft, CourseRules> }

const KEYPADS: Partial<Record<TypedRule, InputProps>> = {
  dropCount: { inputMode: 'numeric' },
  lodeThreshold: { inputMode: 'numeric' },
  // The decimal keypad has no minus.
  offset: { keyboardType: 'numbers-and-punctuation' }
}

function NumberQuestion({ form, rule, children }: Props & { rule: TypedRule; children?: ReactNode }) {
  const { t } = useTranslation()
  const meaningOfEmpty: Partial<Record<TypedRule, string>> = {
    lodePointsCap: t('rules.noCap'),
    multiplier: `${DEGREE_SCALE} ÷ ${GRADE_RANGE.max}`
  }
  // The mean and the unit can make the count wrong, though it is not touched.
  const conflict = rule === 'dropCount' && validateRules(form.draft).errors?.dropCount
  return (
    <Card>
      <InputField
        {...form.typed(rule)}
        {...(conflict && { error: ruleErrorText(t, rule, conflict, form.draft) })}
        {...(KEYPADS[rule] ?? { inputMode: 'decimal' })}
        label={t(`rules.questions.${rule}`)}
        hint={t(`rules.examples.${rule}`)}
        placeholder={meaningOfEmpty[rule]}
        style={[inputStyles.narrow, { width: 28 + useTextWidth(68) }]}
      >
        {children}
      </InputField>
    </Card>
  )
}

export function CommonQuestions({ form }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <Card>
        <RadioField
          {...form.chosen('mean')}
          label={t('rules.questions.mean')}
          hint={t('rules.examples.mean')}
          values={MEAN_KINDS}
          labelOf={(mean) => t(`rules.mean.${mean}`)}
        />
      </Card>
      <NumberQuestion form={form} rule="lodeValue" />
      <NumberQuestion form={form} rule="dropCount">
        <RadioGroup
          {...form.chosen('dropUnit')}
          label={t('rules.questions.dropUnit')}
          values={DROP_UNITS}
          labelOf={(unit) => t(`rules.dropUnit.${unit}`)}
          idOf={(unit) => `dropUnit-${unit}`}
          style={surfaces.growing}
        />
      </NumberQuestion>
      <NumberQuestion form={form} rule="pointsPerLode" />
      <NumberQuestion form={form} rule="lodePointsCap" />
    </>
  )
}

export const RARE_RULES = ['multiplier', 'offset', 'rounding', 'lodeThreshold']

export function RareQuestions({ form }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <NumberQuestion form={form} rule="multiplier" />
      <NumberQuestion form={form} rule="offset" />
      <Card>
        <RadioField
          {...form.chosen('rounding')}
          label={t('rules.questions.rounding')}
          hint={t('rules.examples.rounding')}
          values={ROUNDINGS}
          labelOf={(rounding) => t(`rules.rounding.${rounding}`)}
        />
      </Card>
      <NumberQuestion form={form} rule="lodeThreshold" />
    </>
  )
}
