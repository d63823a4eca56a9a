import { Platform, StyleSheet, View } from 'react-native'
import { create } from 'zustand'

const DOUBLE_TAP_MS = 350
const REACH = 20

// A browser would take the focus, and so the keyboard, from the field that the first tap moved to.
const KEEP_FOCUS = Platform.select({ web: { onMouseDown: (event: MouseEvent) => event.preventDefault() } })

const useShieldedSpot = create<{ x: number; y: number } | null>(() => null)

export function shieldSpot(x: number, y: number) {
  const spot = { x, y }
  useShieldedSpot.setState(spot, true)
  setTimeout(() => useShieldedSpot.getState() === spot && useShieldedSpot.setState(null, true), DOUBLE_TAP_MS)
}

/** Takes the second tap of a double tap, which would land on whatever the first one brought up. */
export function DoubleTapShield() {
  const spot = useShieldedSpot()
  if (!spot) return null
  return (
    <View
      {...KEEP_FOCUS}
      collapsable={false}
      style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
    />
  )
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH }
})
