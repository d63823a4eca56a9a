import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { largeNumberText } from '@/languages/figures'
import { colors, radii, space } from '@/theme'

const LOOKS = {
  valid: { ink: 'success', panel: colors.successPanel },
  toCheck: { ink: 'warning', panel: colors.warningPanel },
  waiting: { ink: 'textSecondary', panel: colors.inputFill },
  invalid: { ink: 'error', panel: colors.errorPanel }
} as const

type Kind = keyof typeof LOOKS

/** A tile for each kind of row that the list has. */
export function RowCounts(counts: Record<Kind, number>) {
  const { t } = useTranslation()
  const kinds = (Object.keys(LOOKS) as Kind[]).filter((kind) => counts[kind] > 0)
  if (kinds.length === 0) return null

  return (
    <View style={surfaces.wrappingRow}>
      {kinds.map((kind) => (
        <View
          key={kind}
          testID={`import-${kind}-count`}
          accessible
          style={[styles.tile, { backgroundColor: LOOKS[kind].panel }]}
        >
          <AppText font="meta" color={LOOKS[kind].ink}>
            <AppText font="figure" color={LOOKS[kind].ink}>{`${largeNumberText(t, counts[kind])} `}</AppText>
            {t(`import.${kind}`, { count: counts[kind] })}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radii.button
  }
})
