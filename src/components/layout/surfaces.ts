import { StyleSheet } from 'react-native'
import { colors, radii, space } from '@/theme'

export const surfaces = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    padding: space.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card
  },
  /** This is a tinted box for figures that follow from what is around it. */
  panel: {
    paddingHorizontal: space.medium,
    paddingVertical: space.tiles,
    borderRadius: radii.button,
    backgroundColor: colors.tint
  },
  content: { flexGrow: 1, padding: space.gutter, gap: space.card },
  /** Its children stand side by side while they fit, and stack once the text is large. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiles },
  growing: { flexGrow: 1 }
})
