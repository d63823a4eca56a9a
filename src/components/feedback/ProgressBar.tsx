import { StyleSheet, View } from 'react-native'
import { colors } from '@/theme'

type Props = { value: number; max: number; label: string; spokenValue?: string; inHero?: boolean }

export function ProgressBar({ value, max, label, spokenValue, inHero }: Props) {
  const shown = Math.min(value, max)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={shown}
      aria-valuetext={spokenValue}
      style={[styles.track, inHero && styles.heroTrack]}
    >
      <View style={[styles.done, inHero && styles.heroDone, { width: `${(100 * shown) / max}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.tintStrong },
  done: { height: '100%', borderRadius: 4, backgroundColor: colors.primary },
  heroTrack: { backgroundColor: colors.onPrimaryVeil },
  heroDone: { backgroundColor: colors.onPrimary }
})
