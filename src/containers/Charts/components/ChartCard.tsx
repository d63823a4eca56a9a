import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { space } from '@/theme'

export function ChartCard({ title, about, children }: { title: string; about: string; children: ReactNode }) {
  return (
    <View style={[surfaces.card, styles.card]}>
      <AppText role="heading" font="pageTitle">
        {title}
      </AppText>
      <AppText font="meta" color="textSecondary" style={styles.about}>
        {about}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.small },
  about: { marginTop: 2 - space.small }
})
