import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Tappable } from '../basics/Tappable'

type Props = {
  testID: string
  label: string
  hint?: string
  on: boolean
  /** Puts a short label above the switch, where there is no room beside it. */
  stacked?: boolean
  onChange: (on: boolean) => void
}

export function Toggle({ testID, label, hint, on, stacked, onChange }: Props) {
  return (
    <Tappable
      testID={testID}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={stacked ? styles.stack : styles.row}
    >
      <View style={styles.label}>
        <AppText font="control">{label}</AppText>
        {hint && (
          <AppText font="meta" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.small },
  stack: { alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card }
})
