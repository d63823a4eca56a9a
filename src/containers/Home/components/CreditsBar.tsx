import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { surfaces } from '@/components/layout/Boxes'
import { space } from '@/theme'

/** `onOpen` leads to the deadlines, and is absent where a row of Home does that. */
type Props = { earned: number; required: number; onOpen?: () => void }

export function CreditsBar({ earned, required, onOpen }: Props) {
  const { t } = useTranslation()
  const label = t('home.progress')
  const spoken = t('home.progressSpoken', { earned, required })
  const bar = (
    <View testID="credits-progress" style={styles.bar}>
      <ProgressBar value={earned} max={required} label={label} spokenValue={spoken} inHero />
      <View aria-hidden style={surfaces.row}>
        <Caption color="onPrimary" style={surfaces.fill}>
          {t('home.credits', { earned, required })}
        </Caption>
        {onOpen && <Icon name="chevron-forward" color="onPrimary" size={14} />}
      </View>
    </View>
  )
  if (!onOpen) return bar
  return (
    <Tappable
      testID="open-deadlines"
      aria-label={`${label}: ${spoken}`}
      accessibilityHint={t('deadlines.title')}
      onPress={onOpen}
      style={styles.target}
    >
      {bar}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  bar: { gap: space.choices, paddingTop: space.tight },
  // The target reaches into the hero's padding.
  target: { paddingBottom: space.medium, marginBottom: -space.medium }
})
