import { StyleSheet, View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { radii, useTextWidth } from '@/theme'
import { StatButton, type LeadProps } from './StatButton'

const FIELDS = [
  'takenCount',
  'inAverageCount',
  'arithmeticMean',
  'arithmeticBase',
  'weightedMean',
  'weightedBase',
  'totalCredits',
  'lodeCount'
] as const

/** The six statistics that the hero does not show. */
export function StatTiles({ lead, ...props }: LeadProps) {
  const minWidth = useTextWidth(110)
  return (
    <View style={surfaces.wrappingRow}>
      {FIELDS.filter((field) => field !== lead.mean && field !== lead.base).map((field) => (
        <StatButton key={field} {...props} field={field} style={[surfaces.card, styles.tile, { minWidth }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    justifyContent: 'space-between',
    padding: 14,
    borderRadius: radii.button
  }
})
