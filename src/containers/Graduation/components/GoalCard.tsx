import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Field } from '@/components/form/Field'
import { FormInput } from '@/components/form/FormInput'
import { InputField } from '@/components/form/InputField'
import { RadioGroup } from '@/components/form/RadioGroup'
import { RangeInput } from '@/components/form/RangeInput'
import { surfaces } from '@/components/layout/surfaces'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { GOAL_RANGE } from '@/domain/graduation/plan'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { pointsText, ungradedText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'
import { space, useTextWidth } from '@/theme'
import { usePointsField } from '../hooks/usePointsField'
import { DegreeCreditsField } from './DegreeCreditsField'

const COMMON_GOALS = [100, 105, 110, 'lode'] as const

export function GoalCard() {
  const { t } = useTranslation()
  const plan = useRecord((state) => state.plan)
  const exams = useRecord((state) => state.exams)
  const flexBasis = useTextWidth(100)
  const goal = usePointsField('goal')
  const points = [usePointsField('thesisPoints'), usePointsField('bonusPoints')]
  const ungraded = usePointsField('ungradedTotal')
  const fields = [goal, ...points, ungraded]
  const guard = useLeaveGuard(fields.some(({ unsaved }) => unsaved))

  return (
    <View style={[surfaces.card, styles.card]}>
      <SectionTitle>{t('graduation.goalTitle')}</SectionTitle>
      <DegreeCreditsField />
      <Field {...goal.input} hint={plan.goal === 'lode' ? t('graduation.commission') : undefined}>
        <View style={[surfaces.wrappingRow, styles.goals]}>
          <RangeInput {...goal.input} range={GOAL_RANGE} />
          <RadioGroup
            label={goal.input.label}
            choices={COMMON_GOALS.map((value) => ({
              value,
              label: pointsText(t, value),
              spoken: value === 'lode' ? t('graduation.lodeGoal') : undefined,
              testID: `goal-${value}`
            }))}
            selected={goal.unsaved ? null : goal.stored}
            onChoose={goal.commit}
            style={styles.commonGoals}
          />
        </View>
      </Field>
      <View style={surfaces.wrappingRow}>
        {points.map(({ input }) => (
          <View key={input.field} style={[styles.points, { flexBasis }]}>
            <InputField {...input} inputMode="decimal" />
          </View>
        ))}
      </View>
      <AppText font="meta" color="textSecondary">
        {t('graduation.pointsHint')}
      </AppText>
      <Field {...ungraded.input} hint={ungradedText(t, exams, plan)}>
        <FormInput {...ungraded.input} inputMode="numeric" />
      </Field>
      {fields.some(({ retry }) => retry) && (
        <Button
          testID="retry-points"
          look="tinted"
          label={t('graduation.errors.retry')}
          onPress={() => fields.forEach(({ retry }) => retry?.())}
        />
      )}
      <LeaveConfirmation {...guard} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.medium },
  goals: { gap: space.choices },
  commonGoals: { flexGrow: 1, maxWidth: '100%' },
  points: { flexGrow: 1, flexShrink: 1 }
})
