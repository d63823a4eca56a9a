import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { leaveTab } from '@/hooks/useLeaveGuard'
import { colors, space } from '@/theme'
import { Card, Row, surfaces } from '../layout/Boxes'
import { ListItem, type ListItemProps } from './ListItem'

export const LinkRows = ({ testID, children }: ViewProps) => (
  <Card testID={testID} style={styles.card}>
    <View style={styles.rows}>{children}</View>
  </Card>
)

type Routes = ReactNavigation.RootParamList
type PlainPage = { [Name in keyof Routes]: Routes[Name] extends undefined ? Name : never }[keyof Routes]

type Props = ListItemProps & {
  /** The row opens this page, unless it has an `onPress`. */
  to?: PlainPage
  action?: ReactNode
  tinted?: boolean
}

export function LinkRow({ to, action, tinted, ...item }: Props) {
  const { navigate } = useNavigation()
  const open = () => to && leaveTab(() => navigate(to))
  return (
    <Row gap="none" style={[surfaces.ruled, tinted && styles.tinted]}>
      <ListItem
        onPress={open}
        {...item}
        trailing={action ? undefined : 'chevron-forward'}
        style={styles.link}
      />
      {action}
    </Row>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Every row has a line above it, and the card hides the first.
  rows: { marginTop: -1 },
  link: { flex: 1, paddingHorizontal: space.medium, paddingVertical: space.tiles },
  tinted: { backgroundColor: colors.tint }
})
