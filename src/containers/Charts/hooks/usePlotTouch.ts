import { useRef } from 'react'
import type { GestureResponderEvent, ViewProps } from 'react-native'
import type { Point } from '../geometry/plot'

const DRAG_START = 4

/**
 * Handlers for a plot and for a frame around it. The plot takes a touch and gives it up to the page's scrolling.
 * The frame takes it over once it moves sideways, and then keeps it.
 */
export function usePlotTouch(onTouch: (at: Point) => void, follows: boolean) {
  const start = useRef({ pageX: 0, pageY: 0, x: 0, y: 0 })

  // From the page's coordinates, since a finger may leave the plot.
  function report({ nativeEvent }: GestureResponderEvent) {
    const { pageX, pageY, x, y } = start.current
    onTouch({ x: x + nativeEvent.pageX - pageX, y: y + nativeEvent.pageY - pageY })
  }

  const plot: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent
      start.current = { pageX, pageY, x: locationX, y: locationY }
      if (follows) report(event)
    },
    onResponderRelease: report
  }

  const frame: ViewProps = {
    onMoveShouldSetResponder: ({ nativeEvent: { pageX, pageY } }) =>
      follows &&
      Math.abs(pageX - start.current.pageX) > Math.max(DRAG_START, Math.abs(pageY - start.current.pageY)),
    onResponderGrant(event) {
      report(event)
      // Stops Android's scroll view from taking the drag when the finger drifts.
      return true
    },
    onResponderMove: report,
    onResponderTerminationRequest: () => false
  }

  return { plot, frame }
}
