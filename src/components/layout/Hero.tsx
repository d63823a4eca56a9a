import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '@/theme'
import { surfaces } from './surfaces'

/** The purple panel of a page's leading figures. They stand side by side while they fit. */
export function Hero({ children }: { children: ReactNode }) {
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryBright]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[surfaces.wrappingRow, styles.hero]}
    >
      <View style={styles.disc} />
      {children}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  hero: {
    rowGap: space.card,
    paddingHorizontal: space.card,
    paddingVertical: space.gutter,
    borderRadius: radii.hero,
    overflow: 'hidden'
  },
  disc: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 96,
    height: 84,
    borderBottomLeftRadius: 96,
    backgroundColor: colors.onPrimaryVeil
  }
})
