import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space, useLargeText } from '@/theme'
import { surfaces } from '../layout/surfaces'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'

type Props = { testID: string; icon?: IconName; title: string; children: ReactNode; onPress: () => void }

/** A card that sums up another page, and opens it. */
export function LinkCard({ testID, icon, title, children, onPress }: Props) {
  const largeText = useLargeText()
  return (
    <Tappable testID={testID} preventDoubleTap onPress={onPress} style={[surfaces.card, styles.card]}>
      {icon && !largeText && (
        <View style={styles.badge}>
          <Icon name={icon} color="primary" />
        </View>
      )}
      <View style={styles.text}>
        <AppText font="rowTitle">{title}</AppText>
        {children}
      </View>
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.tiles, paddingVertical: space.medium },
  badge: { padding: space.small, borderRadius: radii.button, backgroundColor: colors.tint },
  text: { flex: 1, gap: 2 }
})
