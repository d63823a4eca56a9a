import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Icon } from '../basics/Icon'
import { surfaces } from '../layout/surfaces'

type Props = { testID: string; tone: 'warning' | 'error'; title: string; text: string; children?: ReactNode }

export function NoticePanel({ testID, tone, title, text, children }: Props) {
  return (
    <View testID={testID} style={[surfaces.card, styles.panel, { backgroundColor: colors[`${tone}Panel`] }]}>
      <View style={styles.heading}>
        <Icon name="warning" color={tone} size={20} />
        <AppText role="heading" font="section" color={tone} style={surfaces.fill}>
          {title}
        </AppText>
      </View>
      <AppText color={tone}>{text}</AppText>
      {children && <View style={[surfaces.wrappingRow, styles.actions]}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.tight },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  actions: { justifyContent: 'flex-end', gap: 0, marginBottom: space.tight - space.card }
})
