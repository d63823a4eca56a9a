import { useTranslation } from 'react-i18next'
import { ChangePanel } from '@/containers/shared/exams/ChangePanel'
import { currentMark } from '@/domain/graduation/forecast'
import { type RulesDraft, validateRules } from '@/domain/graduation/rulesDraft'
import { figureText } from '@/languages/graduationText'
import { useOpenDegree } from '@/store/record'

export function RulesEffect({ draft }: { draft: RulesDraft }) {
  const { t } = useTranslation()
  const { exams, plan } = useOpenDegree()
  const current = currentMark(exams, plan)
  if (!current) return <ChangePanel testID="rules-effect" changes={[]} remark={t('rules.noGrades')} />

  const rules = validateRules(draft).value
  const after = rules && currentMark(exams, { ...plan, rules })
  const change = {
    label: t('graduation.start'),
    before: figureText(t, current.start),
    after: figureText(t, after?.start)
  }
  return <ChangePanel testID="rules-effect" changes={[change]} remark={!rules && t('rules.incomplete')} />
}
