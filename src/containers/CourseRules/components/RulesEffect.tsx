import { useTranslation } from 'react-i18next'
import { ChangePanel } from '@/containers/shared/exams/StatChange'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { forecastOf } from '@/domain/graduation/forecast'
import { type RulesDraft, validateRules } from '@/domain/graduation/rulesDraft'
import { figureText } from '@/languages/graduationText'

/** The starting mark by the stored rules and by those in the form. */
export function RulesEffect({ draft }: { draft: RulesDraft }) {
  const { t } = useTranslation()
  const { exams, plan, forecast } = useForecast()
  if (!forecast.current)
    return <ChangePanel testID="rules-effect" changes={[]} remark={t('rules.noGrades')} />

  const rules = validateRules(draft).value
  const after = rules && forecastOf(exams, { ...plan, rules, planned: [] }, null).current
  const change = {
    label: t('graduation.start'),
    before: figureText(t, forecast.current.start),
    after: figureText(t, after?.start)
  }
  return (
    <ChangePanel
      testID="rules-effect"
      changes={[change]}
      remark={rules ? undefined : t('rules.incomplete')}
    />
  )
}
