import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { AppText } from '@/components/basics/AppText'
import { onWindowEvent } from '@/services/windowEvents'
import { colors, radii, space, textScale } from '@/theme'

const BUTTON_WIDTH = 32 + 48 * textScale
const REVEAL = BUTTON_WIDTH + space.small
/** Sideways movement that starts a swipe, unless vertical movement reaches it first. */
const SLOP = 12
const SETTLE_MS = 160
/** How far ahead a flick counts, in seconds. */
const FLICK = 0.05

/** Chromium turns a sideways flick that it sees into an unseen fling, and swallows the next tap to stop it. */
const withholdTouchMoves = () =>
  onWindowEvent('touchmove', (event) => event.cancelable && event.preventDefault())

type Props = {
  open: boolean
  /** The owner opens the row from here on, which closes any other. */
  onSwipeStart: () => void
  onSwipeEnd: (staysOpen: boolean) => void
  onDelete: () => void
  children: ReactNode
}

export function SwipeToDelete({ open, onSwipeStart, onSwipeEnd, onDelete, children }: Props) {
  const { t } = useTranslation()
  const [swiping, setSwiping] = useState(false)
  const shift = useSharedValue(0)
  const shiftAtStart = useSharedValue(0)
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }))

  useEffect(() => {
    const resting = open ? -REVEAL : 0
    if (!swiping && shift.get() !== resting) shift.set(withTiming(resting, { duration: SETTLE_MS }))
  }, [open, swiping, shift])

  useLayoutEffect(() => (swiping ? withholdTouchMoves() : undefined), [swiping])

  function start() {
    setSwiping(true)
    onSwipeStart()
  }

  function end(staysOpen: boolean) {
    setSwiping(false)
    onSwipeEnd(staysOpen)
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      shiftAtStart.set(shift.get())
      scheduleOnRN(start)
    })
    .onUpdate(({ translationX }) =>
      shift.set(Math.max(-REVEAL, Math.min(0, shiftAtStart.get() + translationX)))
    )
    .onEnd(({ velocityX }, finished) =>
      scheduleOnRN(end, finished && shift.get() + velocityX * FLICK < -REVEAL / 2)
    )

  return (
    <View>
      {/* Absent while closed, so that neither a screen reader nor the keyboard finds it. */}
      {open && (
        <Tappable testID="row-delete" preventDoubleTap onPress={onDelete} style={styles.button}>
          <Icon name="trash-outline" color="onPrimary" size={20} />
          <AppText font="meta" color="onPrimary">
            {t('common.delete')}
          </AppText>
        </Tappable>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.slider, style]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  // Opaque, since a pressed row is see-through.
  slider: { borderRadius: radii.row, backgroundColor: colors.page },
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.row,
    backgroundColor: colors.error
  }
})
