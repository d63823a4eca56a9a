import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { InputField } from '@/components/form/InputField'
import { RadioField, RadioGroup } from '@/components/form/RadioGroup'
import { Card, Cell, surfaces, WrappingRow } from '@/components/layout/Boxes'
import { LeaveGuard } from '@/components/overlays/LeaveGuard'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { type Goal, GOAL_RANGE } from '@/domain/graduation/plan'
import { pointsText, ungradedText } from '@/languages/graduationText'
import { record, useOpenDegree } from '@/store/record'
import { usePointsField } from '../hooks/usePointsField'

const COMMON_GOALS = [100, 105, 110, 'lode'] as const
const COMMON_CREDITS = [120, 180, 300, 360]

export function GoalCard() {
  const { t } = useTranslation()
  const { exams, plan, profile } = useOpenDegree()
  // A question about the credits stays for the visit, so that a slip can be corrected.
  const [knewCredits] = useState(profile.requiredCredits !== null)
  const goal = usePointsField('goal')
  const points = [usePointsField('thesisPoints'), usePointsField('bonusPoints')]
  const ungraded = usePointsField('ungradedTotal')
  const fields = [goal, ...points, ungraded]
  const retryAll = () => fields.forEach(({ retry }) => retry?.())
  const goalHint = plan.goal === 'lode' ? t('graduation.commission') : undefined

  return (
    <Card>
      <SectionTitle>{t('graduation.goalTitle')}</SectionTitle>
      {(!knewCredits || profile.requiredCredits === null) && (
        <RadioField
          field="degreeCredits"
          label={t('graduation.degreeCredits')}
          hint={t('graduation.degreeCreditsHint')}
          values={COMMON_CREDITS}
          labelOf={String}
          selected={profile.requiredCredits}
          onChoose={(requiredCredits) => void withErrorToast(record.saveProfile({ requiredCredits }))}
        />
      )}
      <InputField {...goal.input} hint={goalHint} range={GOAL_RANGE}>
        <RadioGroup<Goal>
          label={goal.input.label}
          values={COMMON_GOALS}
          labelOf={(value) => pointsText(t, value)}
          idOf={(value) => `goal-${value}`}
          spokenOf={(value) => (value === 'lode' ? t('graduation.lodeGoal') : undefined)}
          selected={goal.unsaved ? null : goal.stored}
          onChoose={goal.commit}
          style={surfaces.growing}
        />
      </InputField>
      <WrappingRow>
        {points.map(({ input }) => (
          <Cell key={input.field} width={100}>
            <InputField {...input} inputMode="decimal" />
          </Cell>
        ))}
      </WrappingRow>
      <Caption>{t('graduation.pointsHint')}</Caption>
      <InputField {...ungraded.input} hint={ungradedText(t, exams, plan)} inputMode="numeric" />
      {fields.some(({ retry }) => retry) && (
        <Button testID="retry-points" look="tinted" label={t('graduation.errors.retry')} onPress={retryAll} />
      )}
      <LeaveGuard when={fields.some(({ unsaved }) => unsaved)} />
    </Card>
  )
}
