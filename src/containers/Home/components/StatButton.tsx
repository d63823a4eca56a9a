import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import type { Stats } from '@/domain/exams/statistics'
import type { leadingStats } from '@/domain/graduation/plan'
import { spokenStat, statText } from '@/languages/figures'
import { HERO_MAX_SCALE, space } from '@/theme'

type StatsProps = { stats: Stats; onExplain: (field: keyof Stats) => void }

/** `lead` names the mean and base that the course uses. */
export type LeadProps = StatsProps & { lead: ReturnType<typeof leadingStats> }

type Props = StatsProps & {
  field: keyof Stats
  inHero?: boolean
  style: StyleProp<ViewStyle>
  children?: ReactNode
}

export function StatButton({ stats, field, onExplain, inHero, style, children }: Props) {
  const { t } = useTranslation()
  const label = t(`stats.${field}`)
  return (
    <Tappable
      aria-label={`${label}: ${spokenStat(t, stats, field)}`}
      accessibilityHint={t('home.tapHint')}
      preventDoubleTap
      onPress={() => onExplain(field)}
      style={[styles.stat, style]}
    >
      <AppText font="meta" color={inHero ? 'onPrimary' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText
        testID={`stat-${field}`}
        font={inHero ? 'hero' : 'figure'}
        maxFontSizeMultiplier={inHero ? HERO_MAX_SCALE : undefined}
        color={inHero ? 'onPrimary' : 'text'}
      >
        {statText(t, stats, field)}
      </AppText>
      {children}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%', gap: space.tight }
})
