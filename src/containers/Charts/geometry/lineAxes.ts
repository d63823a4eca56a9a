import type { TFunction } from 'i18next'
import type { Range } from '@/domain/validation'
import { dateText } from '@/languages/dates'
import {
  areApart,
  AXIS_ROOM,
  type Frame,
  type Label,
  LABEL_SIZE,
  labelUnder,
  widest,
  widthOf,
  withoutCrowding
} from './plot'
import { linearScale, multiplesAround, rangeOf, roundStep, roundTicks } from './scales'

type Axis = { x: (value: number) => number; marks: number[]; labels: Label[]; height: number }

/** This is room for a year under the first or last tick. */
const INSET = widthOf('2024') / 2
const LINE_HEIGHT = 1.3 * LABEL_SIZE
const DAY_MS = 24 * 60 * 60 * 1000

/** The ends stand far enough inside the drawing for their labels to be whole. */
function labelledAxis(ticks: number[], texts: string[], left: number, { width, base }: Frame): Axis {
  const half = widest(texts) / 2
  const x = linearScale(rangeOf(ticks), Math.max(left + INSET, half), width - Math.max(INSET, half))
  const marks = ticks.map(x)
  const labels = marks.map((mark, index) => labelUnder(base, mark, texts[index]!))
  return { x, marks, labels, height: base + AXIS_ROOM }
}

export function sequenceAxis(count: number, left: number, frame: Frame): Axis {
  const ticks = [...new Set([1, ...roundTicks({ min: 1, max: count }), count])].filter(
    (tick) => tick >= 1 && tick <= count
  )
  const axis = labelledAxis(ticks, ticks.map(String), left, frame)
  // The last exam's number wins over a round one beside it.
  const last = axis.labels.at(-1)!
  const labels = [
    ...withoutCrowding(axis.labels.slice(0, -1)).filter((label) => areApart([label, last])),
    last
  ]
  return { ...axis, labels, marks: labels.map(({ x }) => x) }
}

const DAY_STEPS = [1, 2, 4, 7, 14]
const MONTH_STEPS = [1, 2, 3, 6]
const YEAR_STEPS = Array.from({ length: 10 }, (_, rank) => roundStep(rank))

/** Yields the ways to tick the time between two noons, finest first, and skips those with more than `most` steps. */
function* dateTicks({ min, max }: Range, most: number) {
  const first = new Date(min)
  const last = new Date(max)
  const days = { min: 0, max: Math.round((max - min) / DAY_MS) }
  const monthOf = (date: Date) => date.getFullYear() * 12 + date.getMonth() + (date.getDate() - 1) / 31
  const months = { min: monthOf(first), max: monthOf(last) }
  const onDay = (day: number) => new Date(first.getFullYear(), first.getMonth(), first.getDate() + day, 12)
  const onMonth = (month: number) => new Date(Math.floor(month / 12), month % 12, 1, 12)

  for (const [range, steps, dateAt, pattern] of [
    [days, DAY_STEPS, onDay, 'D MMM'],
    [months, MONTH_STEPS, onMonth, 'MMM'],
    [months, YEAR_STEPS.map((years) => years * 12), onMonth, 'YYYY']
  ] as const) {
    for (const step of steps)
      if ((range.max - range.min) / step <= most)
        yield { dates: multiplesAround(range, step).map(dateAt), pattern }
  }
}

/** Returns the finest days, months or years that fit. Days and months have the year under the first tick of each year. */
export function dateAxis(t: TFunction, range: Range, left: number, frame: Frame): Axis {
  let axis!: Axis
  for (const { dates, pattern } of dateTicks(range, frame.width / LABEL_SIZE)) {
    const texts = dates.map((date) => dateText(t, date, pattern))
    axis = labelledAxis(dates.map(Number), texts, left, frame)
    const years = axis.labels
      .map((label, index) => ({
        ...label,
        y: label.y + LINE_HEIGHT,
        text: String(dates[index]!.getFullYear())
      }))
      .filter(({ text }, index, all) => pattern !== 'YYYY' && text !== all[index - 1]?.text)
    if (!areApart(axis.labels) || !areApart(years)) continue
    return { ...axis, labels: [...axis.labels, ...years], height: axis.height + (years[0] ? LINE_HEIGHT : 0) }
  }
  return { ...axis, labels: withoutCrowding(axis.labels) }
}
