import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { AppText, Caption } from '../basics/AppText'
import { Tappable } from '../basics/Tappable'
import { surfaces } from '../layout/Boxes'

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
      allowDoubleTap
      onPress={() => onChange(!on)}
      style={stacked ? styles.stack : styles.row}
    >
      <View style={surfaces.shrinking}>
        <AppText font="control">{label}</AppText>
        {hint && <Caption>{hint}</Caption>}
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.small },
  stack: { alignItems: 'center', gap: space.line },
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card }
})
