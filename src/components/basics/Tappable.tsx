import { type Ref, useRef } from 'react'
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
import { clearToast } from '@/hooks/useToast'
import { sizes } from '@/theme'
import { shieldSpot } from './DoubleTapShield'

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  ref?: Ref<View>
  style?: StyleProp<ViewStyle>
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress?: () => unknown
  /** Set it where the control stays under the finger. Elsewhere a second tap would hit what replaces it. */
  allowDoubleTap?: boolean
  keys?: Record<string, () => unknown>
}

/** Everything that can be tapped uses this, so it is large enough for a thumb and dims while pressed. */
export function Tappable(props: TappableProps) {
  const { style, onPress, allowDoubleTap, keys, role = 'button', ...pressable } = props
  const pending = useRef(false)

  function press(event: GestureResponderEvent) {
    if (pending.current) return
    clearToast()
    const { pageX, pageY } = event.nativeEvent
    // A key or a screen reader presses without coordinates.
    if (!allowDoubleTap && pageX) shieldSpot(pageX, pageY)
    const result = onPress?.()
    if (!(result instanceof Promise)) return
    pending.current = true
    void result.finally(() => (pending.current = false))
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
