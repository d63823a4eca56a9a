import { StyleSheet, View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { radii, textScale } from '@/theme'
import { StatButton, type StatsProps } from './StatButton'

const FIELDS = [
  'takenCount',
  'inAverageCount',
  'arithmeticMean',
  'arithmeticBase',
  'totalCredits',
  'lodeCount'
] as const

export function StatTiles(props: StatsProps) {
  return (
    <View style={surfaces.wrappingRow}>
      {FIELDS.map((field) => (
        <StatButton key={field} {...props} field={field} style={[surfaces.card, styles.tile]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    minWidth: 110 * textScale,
    justifyContent: 'space-between',
    padding: 14,
    borderRadius: radii.button
  }
})
