import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '@/theme'

type Props = {
  testID: string
  /** Without one the panel has no padding, which leaves a form’s fields their full width. */
  tone?: 'warningPanel' | 'errorPanel' | 'page'
  children: ReactNode
}

export function Panel({ testID, tone, children }: Props) {
  return (
    <View
      testID={testID}
      style={[styles.panel, tone && { padding: space.medium, backgroundColor: colors[tone] }]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.small, borderRadius: radii.button }
})
