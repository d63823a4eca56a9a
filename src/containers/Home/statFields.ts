import type { TFunction } from 'i18next'
import type { Stats } from '@/domain/exams/statistics'
import { hasOwnRules, leadingStats, type Plan } from '@/domain/graduation/plan'
import { statText } from '@/languages/figures'

export type ExplainProps = { onExplain: (field: keyof Stats) => void }

/** Under a course's own rules, the starting mark takes the base's place in the hero. */
export function heroFields(plan: Plan): (keyof Stats)[] {
  const { mean, base } = leadingStats(plan)
  return hasOwnRules(plan) ? [mean] : [mean, base]
}

export const statProps = (
  t: TFunction,
  stats: Stats,
  field: keyof Stats,
  onExplain: ExplainProps['onExplain']
) => ({
  testID: `stat-${field}`,
  label: t(`stats.${field}`),
  text: statText(t, stats, field),
  onPress: () => onExplain(field)
})
