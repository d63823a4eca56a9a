import { AppText } from '@/components/basics/AppText'
import { LinkCard } from '@/components/basics/LinkCard'
import { type CourseRules, ownRules } from '@/domain/graduation/plan'
import { useTranslation } from '@/hooks/useTranslation'
import { typedText } from '@/languages/figures'
import { amountText } from '@/languages/graduationText'
import { i18n } from '@/languages/i18n'
import { useRecord } from '@/store/record'

function ruleText(rule: keyof CourseRules, rules: CourseRules) {
  const { t } = i18n
  switch (rule) {
    case 'mean':
      return t('rules.summary.mean')
    case 'dropUnit':
    case 'dropCount':
      return t('rules.summary.dropCount', { amount: amountText(rules.dropUnit, rules.dropCount) })
    case 'rounding':
      return t(rules.rounding === 'up' ? 'rules.summary.rounding.up' : 'rules.summary.rounding.nearest')
    default:
      return t(`rules.summary.${rule}`, { value: typedText(rules[rule]) })
  }
}

export function RulesCard({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const rules = useRecord((state) => state.plan.rules)
  const summary = ownRules(rules).map((rule) => ruleText(rule, rules))
  return (
    <LinkCard testID="open-rules" icon="options-outline" title={t('rules.title')} onPress={onOpen}>
      <AppText font="meta" color="textSecondary">
        {summary.join(' · ') || t('rules.standard')}
      </AppText>
    </LinkCard>
  )
}
