import type { TFunction } from 'i18next'
import { noonOf } from '@/domain/calendarDay'
import type { LineModel } from '../chartModels'
import { dateAxis, sequenceAxis } from './lineAxes'
import { type Frame, type LinePlot, type Point, uprightAxis } from './plot'
import { rangeOf } from './scales'

const MOST_DOTS = 45
const TICK_LENGTH = 4
const DOT_SPACING = 4
/** This is half the size of a touch target, in points on the screen. */
const DOT_REACH = 22

/** Drops points within a pixel of the one before, so that thousands cost no more to draw than the plot is wide. */
function visibleLine(points: Point[]) {
  let kept: Point | undefined
  return points.filter((point, index) => {
    const hidden = kept && index < points.length - 1 && point.x - kept.x < 1 && Math.abs(point.y - kept.y) < 1
    if (!hidden) kept = point
    return !hidden
  })
}

function visibleDots(dots: Point[]) {
  const lastAtHeight = new Map<number, number>()
  return dots.filter(
    ({ x, y }) => x - (lastAtHeight.get(y) ?? -Infinity) >= DOT_SPACING && lastAtHeight.set(y, x)
  )
}

export function linePlot(t: TFunction, model: LineModel, frame: Frame): LinePlot {
  const { points, figure, overTime, withGrades, fullMarks } = model
  const values = points.map((point) => point[figure] / 100)
  const grades = withGrades ? points.map(({ exam }) => exam.grade) : []
  const { min, max } = rangeOf(values.concat(grades))
  // A flat line still needs an axis around it.
  const margin = min === max ? 1 : 0
  const range = { min: min - margin, max: Math.min(fullMarks, max + margin) }
  const { y, left, labels, grid, baseline } = uprightAxis(range, frame)

  const positions = points.map(({ exam }, index) => (overTime ? noonOf(exam.date).getTime() : index + 1))
  const axis = overTime
    ? dateAxis(t, rangeOf(positions), left, frame)
    : sequenceAxis(points.length, left, frame)
  const stops = values.map((value, index) => ({ x: axis.x(positions[index]!), y: y(value) }))
  const gradeStops = grades.map((grade, index) => ({ x: stops[index]!.x, y: y(grade) }))

  return {
    ...frame,
    height: axis.height,
    grid,
    axis: [
      baseline,
      ...axis.marks.map((x) => ({ x1: x, x2: x, y1: frame.base, y2: frame.base + TICK_LENGTH }))
    ],
    labels: [...labels, ...axis.labels],
    along: 'x',
    stops,
    line: visibleLine(stops),
    // Beside the grades' dots, a second set would be mistaken for them.
    dots: withGrades || stops.length > MOST_DOTS ? [] : stops,
    grades: gradeStops,
    gradeDots: visibleDots(gradeStops)
  }
}

/** Returns the exam whose point on the line, or whose grade, is nearest to a touch, if any is within a finger's reach. */
export function touchedDot({ stops, grades, zoom }: LinePlot, touch: Point) {
  let touched: number | undefined
  let least = DOT_REACH
  for (const dots of [stops, grades])
    dots.forEach(({ x, y }, index) => {
      const distance = Math.hypot(x * zoom - touch.x, y * zoom - touch.y)
      if (distance > least) return
      least = distance
      touched = index
    })
  return touched
}
