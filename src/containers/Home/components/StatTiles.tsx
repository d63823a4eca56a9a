import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Card, Stack, surfaces, WrappingRow } from '@/components/layout/Boxes'
import { COUNTS } from '@/languages/figures'
import { useRecord } from '@/store/record'
import { space, useTextWidth } from '@/theme'
import { heroFields } from './StatHero'
import { Statistic } from './Statistic'

const MEANS = ['arithmeticMean', 'weightedMean', 'arithmeticBase', 'weightedBase'] as const

export function StatTiles() {
  const { t } = useTranslation()
  const inHero = heroFields(useRecord((state) => state.plan))
  const narrow = { flexBasis: useTextWidth(58) }
  const wide = { flexBasis: useTextWidth(76) }
  return (
    <Stack>
      <SectionTitle>{t('home.statistics')}</SectionTitle>
      <Card gap="none" style={styles.panel}>
        <WrappingRow style={styles.row}>
          {COUNTS.map((field) => (
            <Statistic key={field} field={field} look="tile" style={narrow} />
          ))}
        </WrappingRow>
        <WrappingRow style={[styles.row, surfaces.ruled]}>
          {MEANS.filter((field) => !inHero.includes(field)).map((field) => (
            <Statistic key={field} field={field} look="tile" style={wide} />
          ))}
        </WrappingRow>
      </Card>
      <Caption centred>{t('home.tapHint')}</Caption>
    </Stack>
  )
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  row: { columnGap: space.tight, paddingHorizontal: space.small, paddingVertical: space.tiles }
})
