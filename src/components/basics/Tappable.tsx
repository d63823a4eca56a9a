import type { Ref } from 'react'
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle
} from 'react-native'
import { sizes } from '@/theme'
import { shieldSpot } from '../overlays/SecondTapShield'

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  ref?: Ref<View>
  style?: StyleProp<ViewStyle>
  onPress?: () => unknown
  /** Set where a tap replaces what is under the finger, so that a double tap does not hit the replacement. */
  once?: boolean
  /** Keyboard shortcuts on the web, by key name. */
  keys?: Record<string, () => unknown>
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, onPress, once, keys, role = 'button', ...pressable }: TappableProps) {
  function press(event: GestureResponderEvent) {
    // A key or a screen reader presses without a place.
    if (once && event.nativeEvent.pageX) shieldSpot(event.nativeEvent.pageX, event.nativeEvent.pageY)
    onPress?.()
  }

  function onKeyDown(event: KeyboardEvent) {
    // The web build gives Space to buttons only.
    const action = event.key === ' ' && role !== 'button' ? onPress : keys?.[event.key]
    if (!action) return
    event.preventDefault()
    action()
  }

  return (
    <Pressable
      {...pressable}
      {...Platform.select({ web: { onKeyDown, 'aria-keyshortcuts': keys && Object.keys(keys).join(' ') } })}
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.7 }
})
