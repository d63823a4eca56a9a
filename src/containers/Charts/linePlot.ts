import { scaleLinear, scaleTime } from 'd3-scale'
import { dateText } from '@/languages/dates'
import { decimalText } from '@/languages/figures'
import { i18n } from '@/languages/i18n'
import type { LineModel } from './chartModels'
import {
  LABEL_GAP,
  labelUnder,
  type Plot,
  PLOT_BASE,
  PLOT_HEIGHT,
  type Point,
  roundScale,
  TICK_COUNT,
  uprightAxis,
  widthOf,
  withoutCrowding
} from './plot'

const MOST_DOTS = 45
const INSET = 2 * LABEL_GAP

const sequenceTicks = (first: number, last: number) =>
  scaleLinear()
    .domain([first, last])
    .ticks(TICK_COUNT)
    .filter(Number.isInteger)
    .map((at) => ({ at, text: String(at) }))

function timeTicks(first: number, last: number) {
  const dates = scaleTime().domain([first, last]).ticks(TICK_COUNT)
  const onDays = dates.length > 1 && dates.every((date) => date.getHours() === 0)
  if (!onDays)
    return [...new Set([first, last])].map((at) => ({ at, text: dateText(new Date(at), 'D MMM YYYY') }))

  const onMonths = dates.every((date) => date.getDate() === 1)
  const onYears = onMonths && dates.every((date) => date.getMonth() === 0)
  const pattern = onYears ? 'YYYY' : onMonths ? 'MMM YYYY' : 'D MMM'
  return dates.map((date) => ({ at: date.getTime(), text: dateText(date, pattern) }))
}

/** Drops points within a pixel of the one before, so that thousands cost no more to draw than the plot is wide. */
function visiblePoints(points: Point[]) {
  let kept: Point | undefined
  return points.filter((point, index) => {
    const hidden = kept && index < points.length - 1 && point.x - kept.x < 1 && Math.abs(point.y - kept.y) < 1
    if (!hidden) kept = point
    return !hidden
  })
}

export function linePlot(
  { points, overTime, fullMarks, xTitle, valueTitle }: LineModel,
  width: number
): Plot {
  const first = points[0]!
  const last = points[points.length - 1]!
  const values = points.map(({ value }) => value)
  const lowest = Math.min(...values)
  const highest = Math.max(...values)

  // A flat line at a whole number still needs an axis around it.
  const margin = lowest === highest ? 100 : 0
  const { y, left, labels, grid, baseline } = uprightAxis(
    roundScale((lowest - margin) / 100, Math.min(fullMarks, (highest + margin) / 100)),
    width
  )
  const x = scaleLinear([first.x, last.x], [left + INSET, width - INSET])
  const line = visiblePoints(points.map((point) => ({ x: x(point.x), y: y(point.value / 100) })))

  const tickLabels = (overTime ? timeTicks : sequenceTicks)(first.x, last.x).map(({ at, text }) => {
    const half = widthOf(text) / 2
    return labelUnder(PLOT_BASE, Math.max(half, Math.min(x(at), width - half)), text)
  })

  return {
    width,
    height: PLOT_HEIGHT,
    axisTitles: { vertical: valueTitle, horizontal: xTitle },
    summary: i18n.t('charts.lineSummary', {
      first: decimalText(first.value),
      last: decimalText(last.value),
      lowest: decimalText(lowest),
      highest: decimalText(highest)
    }),
    grid,
    baseline,
    labels: [...labels, ...withoutCrowding(tickLabels)],
    line: { points: line, dots: points.length > MOST_DOTS ? line.slice(-1) : line }
  }
}
