import { StyleSheet, View } from 'react-native'
import { colors } from '@/theme'
import { Row, surfaces } from '../layout/Boxes'
import { AppText } from './AppText'

export const SectionTitle = ({ children }: { children: string }) => (
  <Row>
    <View style={styles.bar} />
    <AppText font="section" role="heading" style={surfaces.fill}>
      {children}
    </AppText>
  </Row>
)

const styles = StyleSheet.create({
  bar: { width: 3, height: 14, borderRadius: 2, backgroundColor: colors.primary }
})
