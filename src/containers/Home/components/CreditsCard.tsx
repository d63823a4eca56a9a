import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { surfaces } from '@/components/layout/surfaces'
import { nearestUnmet } from '@/domain/deadlines/progress'
import { sumsOf } from '@/domain/exams/statistics'
import { useToday } from '@/hooks/useToday'
import { deadlineTitle, standingText } from '@/languages/deadlineText'
import { useRecord } from '@/store/record'
import { space } from '@/theme'

/** The credits towards the degree, and the nearest deadline that is not yet met. Without either there is no card. */
export function CreditsCard({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const { deadlines, planned, finished } = useRecord((state) => state.plan)
  const required = useRecord((state) => state.profile.requiredCredits)
  const nearest = nearestUnmet(finished ? [] : deadlines, { exams, planned }, useToday())
  if (required === null && !nearest) return null

  const earned = sumsOf(exams).totalCredits
  const spoken = t('home.progressSpoken', { earned, required })
  const line = nearest && `${deadlineTitle(t, nearest.deadline)} · ${standingText(t, nearest)}`
  return (
    <Tappable
      testID="open-deadlines"
      aria-label={[required !== null && `${t('home.progress')}: ${spoken}`, line].filter(Boolean).join('. ')}
      accessibilityHint={t('deadlines.title')}
      preventDoubleTap
      onPress={onOpen}
      style={[surfaces.card, styles.stack]}
    >
      {required !== null && (
        <View testID="credits-progress" style={styles.stack}>
          <View aria-hidden style={[surfaces.wrappingRow, styles.caption]}>
            <AppText font="meta" color="textSecondary" style={styles.label}>
              {t('home.progress')}
            </AppText>
            <AppText font="section" color="primary">{`${earned} / ${required}`}</AppText>
          </View>
          <ProgressBar value={earned} max={required} label={t('home.progress')} spokenValue={spoken} />
        </View>
      )}
      {line && (
        <View style={styles.line}>
          <AppText testID="next-deadline" font="meta" style={surfaces.fill}>
            {line}
          </AppText>
          <Icon name="chevron-forward" color="textSecondary" size={16} />
        </View>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  stack: { gap: space.tiles },
  caption: { alignItems: 'center', justifyContent: 'space-between', rowGap: space.tight },
  label: { maxWidth: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tight }
})
