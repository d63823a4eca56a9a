import { useFocusEffect } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { makeMutable, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { onWindowEvent } from '@/services/windowEvents'

/** This is sideways movement that starts a swipe, unless vertical movement reaches it first. */
const SLOP = 12
const SLIDE = { duration: 160 }
/** This is how far ahead a flick counts, in seconds. */
const FLICK = 0.05

/** Chromium turns a sideways flick that it sees into an unseen fling, and swallows the next tap to stop it. */
const withholdTouchMoves = () =>
  onWindowEvent('touchmove', (event) => event.cancelable && event.preventDefault())

/**
 * Slides the row under the finger left by up to `reach`, with one gesture for the whole list.
 * ReanimatedSwipeable would mount a gesture and its hidden actions in every row, where screen readers find them.
 */
function createSwipe(reach: number, onOpen: (id: string | null) => void) {
  const touchedId = makeMutable<string | null>(null)
  const movedId = makeMutable<string | null>(null)
  const shift = makeMutable(0)
  const shiftAtStart = makeMutable(0)
  let anyOpen = false
  let endSwipe: (() => void) | null = null

  function close() {
    if (!anyOpen) return
    anyOpen = false
    onOpen(null)
    shift.set(withTiming(0, SLIDE))
  }

  function start(id: string) {
    anyOpen = true
    endSwipe ??= withholdTouchMoves()
    onOpen(id)
  }

  function end(staysOpen: boolean) {
    // The end of a swipe also arrives as a press, which must still see it.
    setTimeout(() => {
      endSwipe?.()
      endSwipe = null
    })
    if (staysOpen) shift.set(withTiming(-reach, SLIDE))
    else close()
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      const id = touchedId.get()
      if (id === null) return
      shiftAtStart.set(movedId.get() === id ? shift.get() : 0)
      shift.set(shiftAtStart.get())
      movedId.set(id)
      scheduleOnRN(start, id)
    })
    .onUpdate(({ translationX }) => {
      if (touchedId.get() !== null)
        shift.set(Math.max(-reach, Math.min(0, shiftAtStart.get() + translationX)))
    })
    .onEnd(({ velocityX }, finished) =>
      scheduleOnRN(end, finished && touchedId.get() !== null && shift.get() + velocityX * FLICK < -reach / 2)
    )
    // The next touch is noted on the JavaScript thread, which may be late. It must not find this row.
    .onFinalize(() => touchedId.set(null))

  return {
    gesture,
    movedId,
    shift,
    close,
    noteTouch(id: string | null) {
      touchedId.set(id)
      return false
    },
    isSwiping: () => endSwipe !== null,
    /** A tap that ends a swipe or closes an open row does nothing else. */
    tap(action: () => void) {
      if (endSwipe !== null) return
      if (anyOpen) close()
      else action()
    }
  }
}

export type RowSwipe = ReturnType<typeof createSwipe>

export function useRowSwipe(rows: readonly { id: string }[], reach: number) {
  const [openId, setOpenId] = useState<string | null>(null)
  const swipe = createSwipe(reach, setOpenId)
  useFocusEffect(() => swipe.close)

  // A search or another browser tab may take the open row away.
  useEffect(() => {
    if (openId !== null && !rows.some(({ id }) => id === openId)) swipe.close()
  }, [rows, openId, swipe])

  return { swipe, openId }
}
