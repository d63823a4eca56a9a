import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radii, space } from '@/theme'

export function Hero({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <LinearGradient
      testID={testID}
      colors={[colors.primary, colors.primaryBright]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      {children}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  hero: { gap: space.tight, padding: space.card, borderRadius: radii.hero }
})
