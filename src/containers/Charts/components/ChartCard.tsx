import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { space } from '@/theme'
import type { ChartName } from '../chartModels'

export function ChartCard({ name, children }: { name: ChartName; children: ReactNode }) {
  const { t } = useTranslation()
  return (
    <View style={[surfaces.card, styles.card]}>
      <AppText role="heading" font="pageTitle">
        {t(`charts.name.${name}`)}
      </AppText>
      <AppText font="meta" color="textSecondary" style={styles.about}>
        {t(`charts.about.${name}`)}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.small },
  about: { marginTop: 2 - space.small }
})
