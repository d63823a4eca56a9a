import { useRef } from 'react'
import type { GestureResponderEvent, ViewProps } from 'react-native'
import type { Point } from '../geometry/plot'

/** A finger that slips less than this is still tapping. */
const DRAG_START = 10

/**
 * Returns handlers for a plot and for a frame around it. The plot takes a touch and gives it up to the page's scrolling.
 * The frame takes it over once it moves sideways, and then keeps it.
 */
export function usePlotTouch(onTouch: (at: Point, drags: boolean) => void, follows: boolean) {
  const start = useRef({ pageX: 0, pageY: 0, x: 0, y: 0 })

  // It measures from the page's coordinates, since a finger may leave the plot.
  function report({ nativeEvent }: GestureResponderEvent, drags: boolean) {
    const { pageX, pageY, x, y } = start.current
    onTouch({ x: x + nativeEvent.pageX - pageX, y: y + nativeEvent.pageY - pageY }, drags)
  }

  const plot: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent
      start.current = { pageX, pageY, x: locationX, y: locationY }
      if (follows) report(event, false)
    },
    onResponderRelease: (event) => report(event, false)
  }

  const frame: ViewProps = {
    onMoveShouldSetResponder: ({ nativeEvent: { pageX, pageY } }) =>
      follows &&
      Math.abs(pageX - start.current.pageX) > Math.max(DRAG_START, Math.abs(pageY - start.current.pageY)),
    onResponderGrant(event) {
      report(event, true)
      // Stops Android's scroll view from taking the drag when the finger drifts.
      return true
    },
    onResponderMove: (event) => report(event, true),
    onResponderTerminationRequest: () => false
  }

  return { plot, frame }
}
