import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'
import { surfaces } from './surfaces'

/** Buttons pinned under a page's scrolling content. */
export function ActionBar({ children }: { children: ReactNode }) {
  return <View style={[surfaces.wrappingRow, styles.foot]}>{children}</View>
}

const styles = StyleSheet.create({
  foot: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card
  }
})
