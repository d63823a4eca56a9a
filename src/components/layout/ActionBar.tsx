import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors, space } from '@/theme'
import { surfaces } from './surfaces'
import { ToastFloor } from './ToastFloor'

export function ActionBar({ children }: { children: ReactNode }) {
  return <ToastFloor style={[surfaces.wrappingRow, styles.foot]}>{children}</ToastFloor>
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
