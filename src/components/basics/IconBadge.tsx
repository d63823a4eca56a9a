import { StyleSheet, View } from 'react-native'
import { colors, radii, space, useLargeText } from '@/theme'
import { Icon, type IconName } from './Icon'

/** This is the picture at the start of a row. It gives its room to large text. */
export function IconBadge({ icon }: { icon: IconName }) {
  if (useLargeText()) return null
  return (
    <View style={styles.badge}>
      <Icon name={icon} color="primary" size={20} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { padding: space.small, borderRadius: radii.button, backgroundColor: colors.tint }
})
