import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '@/theme'

type Props = { testID: string; tone: 'warningPanel' | 'errorPanel' | 'page'; children: ReactNode }

export function Panel({ testID, tone, children }: Props) {
  return (
    <View testID={testID} style={[styles.panel, { backgroundColor: colors[tone] }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.small, padding: space.medium, borderRadius: radii.button }
})
