import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { colors, space } from '@/theme'
import { barColor } from '../geometry/barPlot'

export function Legend({ names }: { names: string[] }) {
  return (
    <View testID="chart-legend" style={[surfaces.wrappingRow, styles.legend]}>
      {names.map((name, index) => (
        <View key={name} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: colors[barColor(index, names.length)] }]} />
          <AppText font="meta" color="textSecondary" style={styles.keyName}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'flex-end', rowGap: space.tight },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.tight },
  keyName: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 }
})
