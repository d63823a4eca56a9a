import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { Words } from './Words'

export function SectionTitle({ children }: { children: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.bar} />
      <Words font="section" role="heading" style={styles.title}>
        {children}
      </Words>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  bar: { width: 3, height: 14, borderRadius: 2, backgroundColor: colors.primary },
  title: { flex: 1 }
})
