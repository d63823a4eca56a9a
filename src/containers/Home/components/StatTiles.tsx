import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { statsOf } from '@/domain/exams/statistics'
import { useRecord } from '@/store/record'
import { colors, space, useTextWidth } from '@/theme'
import { type ExplainProps, heroFields, statProps } from '../statFields'
import { StatButton } from './StatButton'

const COUNTS = ['takenCount', 'inAverageCount', 'totalCredits', 'lodeCount'] as const
const MEANS = ['arithmeticMean', 'weightedMean', 'arithmeticBase', 'weightedBase'] as const

export function StatTiles({ onExplain }: ExplainProps) {
  const { t } = useTranslation()
  const stats = statsOf(useRecord((state) => state.exams))
  const inHero = heroFields(useRecord((state) => state.plan))
  const [narrow, wide] = [useTextWidth(58), useTextWidth(76)]
  return (
    <View style={[surfaces.card, styles.panel]}>
      <View style={[surfaces.wrappingRow, styles.row]}>
        {COUNTS.map((field) => (
          <StatButton key={field} {...statProps(t, stats, field, onExplain)} style={{ flexBasis: narrow }} />
        ))}
      </View>
      <View style={[surfaces.wrappingRow, styles.row, styles.ruled]}>
        {MEANS.filter((field) => !inHero.includes(field)).map((field) => (
          <StatButton key={field} {...statProps(t, stats, field, onExplain)} style={{ flexBasis: wide }} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  row: { columnGap: space.tight, paddingHorizontal: space.small, paddingVertical: space.tiles },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline }
})
