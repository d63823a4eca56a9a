import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { colors, radii, space, useTextWidth } from '@/theme'

export function RowCounts({ valid, invalid }: { valid: number; invalid: number }) {
  const { t } = useTranslation()
  const flexBasis = useTextWidth(110)
  const tiles = [
    { kind: 'valid', count: valid, ink: 'success', panel: colors.successPanel },
    invalid > 0
      ? ({ kind: 'invalid', count: invalid, ink: 'error', panel: colors.errorPanel } as const)
      : ({ kind: 'invalid', count: 0, ink: 'textSecondary', panel: colors.inputFill } as const)
  ] as const

  return (
    <View style={surfaces.wrappingRow}>
      {tiles.map(({ kind, count, ink, panel }) => (
        <View
          key={kind}
          testID={`import-${kind}-count`}
          accessible
          style={[styles.tile, { flexBasis, backgroundColor: panel }]}
        >
          <AppText font="figure" color={ink}>{`${count} `}</AppText>
          <AppText font="meta" color={ink}>
            {t(`import.${kind}`, { count })}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: space.medium,
    borderRadius: radii.button
  }
})
