import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { colors, radii, space, useTextWidth } from '@/theme'

const LOOKS = {
  valid: { ink: 'success', panel: colors.successPanel },
  invalid: { ink: 'error', panel: colors.errorPanel },
  none: { ink: 'textSecondary', panel: colors.inputFill }
} as const

export function RowCounts({ valid, invalid }: { valid: number; invalid: number }) {
  const { t } = useTranslation()
  const flexBasis = useTextWidth(110)
  const tiles = [
    { kind: 'valid', count: valid, ...(valid > 0 ? LOOKS.valid : LOOKS.none) },
    { kind: 'invalid', count: invalid, ...(invalid > 0 ? LOOKS.invalid : LOOKS.none) }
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
