import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Icon, type IconName } from '../basics/Icon'
import { ScrollPage, surfaces } from '../layout/Boxes'

type Props = {
  testID: string
  picture: IconName | ReactElement
  title: string
  text?: string
  children?: ReactNode
}

export function Message({ testID, picture, title, text, children }: Props) {
  return (
    <View testID={testID} style={styles.message}>
      {typeof picture === 'string' ? (
        <View style={styles.badge}>
          <Icon name={picture} color="primary" size={30} />
        </View>
      ) : (
        picture
      )}
      <AppText font="pageTitle" role="heading" centred style={surfaces.wholeRow}>
        {title}
      </AppText>
      {text && (
        <AppText color="textSecondary" centred style={surfaces.wholeRow}>
          {text}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

export const MessagePage = (message: Props) => (
  <ScrollPage>
    <Message {...message} />
  </ScrollPage>
)

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: space.small
  },
  badge: { padding: space.card, marginBottom: space.tight, borderRadius: 40, backgroundColor: colors.tint },
  actions: { width: '100%', maxWidth: 280, gap: space.tiles, marginTop: space.medium }
})
