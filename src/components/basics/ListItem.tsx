import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space, useLargeText } from '@/theme'
import { Stack, surfaces } from '../layout/Boxes'
import { AppText, Caption } from './AppText'
import { Icon, type IconName } from './Icon'
import { Tappable, type TappableProps } from './Tappable'

export type ListItemProps = Omit<TappableProps, 'children'> & {
  icon?: IconName
  title: string
  detail?: string | false | null
  children?: ReactNode
}

export function ListItem(props: ListItemProps & { trailing?: IconName }) {
  const { icon, title, detail, trailing, children, style, ...tappable } = props
  const hasLargeText = useLargeText()
  return (
    <Tappable {...tappable} style={[surfaces.row, styles.item, style]}>
      {icon && !hasLargeText && (
        <View style={styles.badge}>
          <Icon name={icon} color="primary" />
        </View>
      )}
      <Stack gap="line" style={surfaces.fill}>
        <AppText font="rowTitle">{title}</AppText>
        {!!detail && <Caption>{detail}</Caption>}
        {children}
      </Stack>
      {trailing && (
        <Icon name={trailing} color={trailing === 'checkmark' ? 'primary' : undefined} size={18} />
      )}
    </Tappable>
  )
}

export const Disclosure = ({ expanded, ...item }: ListItemProps & { expanded: boolean }) => (
  <ListItem
    allowDoubleTap
    {...item}
    aria-expanded={expanded}
    trailing={expanded ? 'chevron-up' : 'chevron-down'}
  />
)

const styles = StyleSheet.create({
  item: { gap: space.medium },
  badge: { padding: space.small, borderRadius: radii.button, backgroundColor: colors.tint }
})
