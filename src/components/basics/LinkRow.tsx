import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { surfaces } from '../layout/surfaces'
import { AppText, type AppTextProps } from './AppText'
import { Icon, type IconName } from './Icon'
import { IconBadge } from './IconBadge'
import { Tappable } from './Tappable'

export function LinkRows({ children }: { children: ReactNode }) {
  return (
    <View style={[surfaces.card, styles.card]}>
      <View style={styles.rows}>{children}</View>
    </View>
  )
}

type Props = {
  testID: string
  icon: IconName
  title: string
  /** These are `RowDetail`s. */
  children?: ReactNode
  /** This button takes the place of the chevron. */
  action?: ReactNode
  onPress: () => unknown
}

/** A row that sums up another page, and opens it. */
export function LinkRow({ testID, icon, title, children, action, onPress }: Props) {
  return (
    <View style={styles.row}>
      <Tappable testID={testID} preventDoubleTap onPress={onPress} style={styles.link}>
        <IconBadge icon={icon} />
        <View style={styles.text}>
          <AppText font="rowTitle">{title}</AppText>
          {children}
        </View>
        {!action && <Icon name="chevron-forward" color="textSecondary" size={18} />}
      </Tappable>
      {action}
    </View>
  )
}

export function RowDetail(text: AppTextProps) {
  return <AppText font="meta" color="textSecondary" {...text} />
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Every row has a line above it, and the card hides the first.
  rows: { marginTop: -1 },
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.hairline },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.tiles
  },
  text: { flex: 1, gap: 2 }
})
