import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { surfaces } from '../layout/surfaces'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { Tappable } from './Tappable'

type Props = {
  testID: string
  title: string
  details: string
  status?: string
  tinted?: boolean
  onPress: () => unknown
  action: ComponentProps<typeof IconButton>
}

/** Shows one item of a list, which a tap opens, with a second action at its side. */
export function ActionCard({ testID, title, details, status, tinted, onPress, action }: Props) {
  return (
    <View style={[surfaces.card, styles.card, tinted && styles.tinted]}>
      <Tappable testID={testID} preventDoubleTap onPress={onPress} style={styles.summary}>
        <AppText font="rowTitle">{title}</AppText>
        <AppText font="meta" color="textSecondary">
          {details}
        </AppText>
        {!!status && (
          <AppText font="meta" color="primary">
            {status}
          </AppText>
        )}
      </Tappable>
      <IconButton color="primary" size={20} preventDoubleTap {...action} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.tight },
  tinted: { borderColor: colors.primary, backgroundColor: colors.tint },
  summary: { flex: 1, gap: space.tight, padding: space.card, paddingRight: 0 }
})
