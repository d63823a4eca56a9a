import type { TFunction } from 'i18next'
import { type CalendarDay, noonOf } from '@/domain/calendarDay'
import type { CreditPoint } from '@/domain/deadlines/creditSeries'
import { dateAxis, withAxes } from './lineAxes'
import { visibleLine } from './linePlot'
import { type Frame, type LinePlot, uprightAxis } from './plot'
import { rangeOf } from './scales'

const timeOf = (day: CalendarDay) => noonOf(day).getTime()

/** `points` are in date order. The line steps up at each day with an exam, and runs on to today. */
export function creditsPlot(t: TFunction, points: CreditPoint[], today: CalendarDay, frame: Frame): LinePlot {
  const upright = uprightAxis({ min: 0, max: rangeOf(points.map(({ total }) => total)).max }, frame)
  const axis = dateAxis(
    t,
    rangeOf([today, ...points.map(({ date }) => date)].map(timeOf)),
    upright.left,
    frame
  )
  const stops = points.map(({ date, total }) => ({ x: axis.x(timeOf(date)), y: upright.y(total) }))

  const earned = stops.filter((_, index) => !points[index]!.deadline)
  const steps = earned.flatMap((stop, index) => [{ x: stop.x, y: earned[index - 1]?.y ?? frame.base }, stop])
  const last = earned.at(-1)!
  return {
    ...withAxes(frame, upright, axis),
    stops,
    line: visibleLine([...steps, { x: Math.max(last.x, axis.x(timeOf(today))), y: last.y }]),
    dots: [],
    grades: [],
    gradeDots: []
  }
}
