import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { AppText } from './AppText'

export function SectionTitle({ children }: { children: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.bar} />
      <AppText font="section" role="heading" style={styles.title}>
        {children}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  bar: { width: 3, height: 14, borderRadius: 2, backgroundColor: colors.primary },
  title: { flex: 1 }
})
