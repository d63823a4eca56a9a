import { useTranslation } from 'react-i18next'
import { ChangePanel } from '@/containers/shared/exams/StatChange'
import { currentMark } from '@/domain/graduation/forecast'
import { type RulesDraft, validateRules } from '@/domain/graduation/rulesDraft'
import { figureText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'

export function RulesEffect({ draft }: { draft: RulesDraft }) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const plan = useRecord((state) => state.plan)
  const current = currentMark(exams, plan)
  if (!current) return <ChangePanel testID="rules-effect" changes={[]} remark={t('rules.noGrades')} />

  const rules = validateRules(draft).value
  const after = rules && currentMark(exams, { ...plan, rules })
  const change = {
    label: t('graduation.start'),
    before: figureText(t, current.start),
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
