import { StyleSheet, View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { radii, textScale } from '@/theme'
import { StatButton, type LeadProps } from './StatButton'

const FIELDS = [
  'takenCount',
  'inAverageCount',
  'arithmeticMean',
  'arithmeticBase',
'weightedMean', 'weightedBase',
  'totalCredits',
  'lodeCount'
] as const

/** The six statistics that the hero does not show. */
export function StatTiles({ lead, ...props }: LeadProps) {
  return (
    <View style={surfaces.wrappingRow}>
      {FIELDS.filter((field) => field !== lead.mean && field !== lead.base).map((field) => (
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
