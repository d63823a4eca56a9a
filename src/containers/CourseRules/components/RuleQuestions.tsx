import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Field } from '@/components/form/Field'
import { FormInput } from '@/components/form/FormInput'
import type { InputProps } from '@/components/form/Input'
import { RadioField } from '@/components/form/RadioField'
import { RadioGroup } from '@/components/form/RadioGroup'
import { surfaces } from '@/components/layout/surfaces'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { DEGREE_SCALE } from '@/domain/exams/statistics'
import { DROP_UNITS, MEAN_KINDS, ROUNDINGS } from '@/domain/graduation/plan'
import { type TypedRule, validateRules } from '@/domain/graduation/rulesDraft'
import { space, useTextWidth } from '@/theme'
import { ruleErrorText, type RulesForm } from '../useRulesForm'

type Props = { form: RulesForm }

const KEYPADS: Partial<Record<TypedRule, InputProps>> = {
  dropCount: { inputMode: 'numeric' },
  lodeThreshold: { inputMode: 'numeric' },
  // The decimal keypad has no minus.
  offset: { keyboardType: 'numbers-and-punctuation' }
}

function NumberQuestion({ form, rule, children }: Props & { rule: TypedRule; children?: ReactNode }) {
  const { t } = useTranslation()
  // What an empty field stands for.
  const placeholders: Partial<Record<TypedRule, string>> = {
    lodePointsCap: t('rules.noCap'),
    multiplier: `${DEGREE_SCALE} ÷ ${GRADE_RANGE.max}`
  }
  const width = 28 + useTextWidth(68)
  const typed = form.typed(rule)
  // The mean and the unit can make the count wrong, though it is not touched.
  const conflict = rule === 'dropCount' && validateRules(form.draft).errors?.dropCount
  const error = conflict ? ruleErrorText(t, rule, conflict, form.draft) : typed.error
  const input = { ...typed, error, label: t(`rules.questions.${rule}`) }
  return (
    <View style={surfaces.card}>
      <Field {...input} hint={t(`rules.examples.${rule}`)}>
        <View style={surfaces.wrappingRow}>
          <FormInput
            {...input}
            {...(KEYPADS[rule] ?? { inputMode: 'decimal' })}
            placeholder={placeholders[rule]}
            style={[styles.input, { width }]}
          />
          {children}
        </View>
      </Field>
    </View>
  )
}

export function CommonQuestions({ form }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <View style={surfaces.card}>
        <RadioField
          field="mean"
          label={t('rules.questions.mean')}
          hint={t('rules.examples.mean')}
          values={MEAN_KINDS}
          labelOf={(mean) => t(`rules.mean.${mean}`)}
          selected={form.draft.mean}
          onChoose={form.set.mean}
        />
      </View>
      <NumberQuestion form={form} rule="lodeValue" />
      <NumberQuestion form={form} rule="dropCount">
        <RadioGroup
          label={t('rules.questions.dropUnit')}
          choices={DROP_UNITS.map((value) => ({
            value,
            label: t(`rules.dropUnit.${value}`),
            testID: `dropUnit-${value}`
          }))}
          selected={form.draft.dropUnit}
          onChoose={form.set.dropUnit}
          style={styles.units}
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
      <View style={surfaces.card}>
        <RadioField
          field="rounding"
          label={t('rules.questions.rounding')}
          hint={t('rules.examples.rounding')}
          values={ROUNDINGS}
          labelOf={(rounding) => t(`rules.rounding.${rounding}`)}
          selected={form.draft.rounding}
          onChoose={form.set.rounding}
        />
      </View>
      <NumberQuestion form={form} rule="lodeThreshold" />
    </>
  )
}

const styles = StyleSheet.create({
  input: { maxWidth: '100%', paddingHorizontal: space.tight, textAlign: 'center' },
  units: { flexGrow: 1, maxWidth: '100%' }
})
