import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { LinkRow, RowDetail } from '@/components/basics/LinkRow'
import { type CourseRules, ownRules } from '@/domain/graduation/plan'
import { typedText } from '@/languages/figures'
import { amountText } from '@/languages/graduationText'
import { capitalize } from '@/languages/sentence'
import { useRecord } from '@/store/record'

function ruleText(t: TFunction, rule: keyof CourseRules, rules: CourseRules) {
  switch (rule) {
    case 'mean':
      return t('rules.summary.mean')
    case 'dropUnit':
    case 'dropCount':
      return t('rules.summary.dropCount', { amount: amountText(t, rules.dropUnit, rules.dropCount) })
    case 'rounding':
      return t(rules.rounding === 'up' ? 'rules.summary.rounding.up' : 'rules.summary.rounding.nearest')
    default:
      return t(`rules.summary.${rule}`, { value: typedText(t, rules[rule]) })
  }
}

export function RulesRow({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const rules = useRecord((state) => state.plan.rules)
  const summary = ownRules(rules).map((rule) => ruleText(t, rule, rules))
  return (
    <LinkRow testID="open-rules" icon="options-outline" title={t('rules.title')} onPress={onOpen}>
      <RowDetail>{capitalize(summary.join(' · ')) || t('rules.standard')}</RowDetail>
    </LinkRow>
  )
}
