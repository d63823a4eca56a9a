import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { Caption } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/Button'
import { Row, surfaces } from '@/components/layout/Boxes'
import { space } from '@/theme'
import { nearestStop, type Plot, type Point } from '../geometry/plot'
import { usePlotTouch } from '../hooks/usePlotTouch'

export const NO_STOP = -1

const PAGE = 10
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

type Props = {
  plot: Plot
  label: string
  axisTitle: string
  selected: number
  onSelect: (index: number) => void
  textAt: (index: number) => string
  /**
   * Returns the stop that a tap aims at, if any. With it, a finger selects as it lands and moves, by its position along
   * the plot. Without it only a tap selects, so that scrolling changes nothing.
   */
  aimedAt?: (at: Point) => number | undefined
  children: ReactNode
}

/** Shows a drawing whose points or bars are chosen by touch, by keys, by two buttons, or as a screen reader's slider. */
export function PlotSlider(props: Props) {
  const { plot, label, axisTitle, selected, onSelect, textAt, aimedAt, children } = props
  const { t } = useTranslation()
  const touch = usePlotTouch(
    (at, drags) => onSelect((drags ? undefined : aimedAt?.(at)) ?? nearestStop(plot, at)),
    !!aimedAt
  )
  const count = plot.stops.length
  const stopAfter = (steps: number) => Math.max(0, Math.min(selected + steps, count - 1))

  function onKeyDown(event: KeyboardEvent) {
    const down = plot.along === 'y' ? 1 : -1
    const keys = { ArrowLeft: -1, ArrowRight: 1, ArrowDown: down, ArrowUp: -down }
    const jumps = { PageDown: PAGE * down, PageUp: -PAGE * down, Home: -count, End: count }
    const steps = ({ ...keys, ...jumps } as Record<string, number>)[event.key]
    if (!steps || event.altKey || event.metaKey) return
    event.preventDefault()
    onSelect(stopAfter(steps))
  }

  // Bars and points are narrower than a thumb. The keyboard has the slider, so it skips these.
  const stepButton = (name: 'previous' | 'next', steps: number) => (
    <IconButton
      testID={`chart-${name}`}
      label={t(`charts.${name}`)}
      icon={steps < 0 ? 'chevron-back' : 'chevron-forward'}
      color={stopAfter(steps) === selected ? 'tintStrong' : 'primary'}
      disabled={stopAfter(steps) === selected}
      size={22}
      tabIndex={-1}
      allowDoubleTap
      onPress={() => {
        onSelect(stopAfter(steps))
        AccessibilityInfo.announceForAccessibility(textAt(stopAfter(steps)))
      }}
    />
  )

  return (
    <>
      <View {...touch.frame}>
        <View
          {...touch.plot}
          {...Platform.select({ web: { onKeyDown, tabIndex: 0 as const } })}
          testID="chart-plot"
          accessible
          // iOS gives its swipe gestures to this name only, not to role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={count}
          aria-valuenow={selected + 1}
          aria-valuetext={textAt(selected)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSelect(stopAfter(nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={styles.plot}
        >
          <Svg
            width={plot.width * plot.zoom}
            height={plot.height * plot.zoom}
            viewBox={`0 0 ${plot.width} ${plot.height}`}
          >
            {children}
          </Svg>
        </View>
      </View>
      <Row gap="none" style={styles.foot}>
        {stepButton('previous', -1)}
        <Caption centred style={surfaces.fill}>
          {axisTitle}
        </Caption>
        {stepButton('next', 1)}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  plot: {
    pointerEvents: 'box-only',
    ...Platform.select({
      web: { cursor: 'pointer', touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as const
    })
  },
  // The buttons' targets reach into the card's padding.
  foot: { margin: -space.small }
})
