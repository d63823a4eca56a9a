import type { ColorName } from '@/theme'
import type { BarModel } from '../chartModels'
import {
  areApart,
  AXIS_ROOM,
  type BarPlot,
  type Frame,
  type Label,
  LABEL_GAP,
  LABEL_SIZE,
  labelUnder,
  uprightAxis,
  widest,
  widthOf,
  withoutCrowding
} from './plot'
import { linearScale, rangeOf, roundTicks } from './scales'

const WIDEST_BAR = 44
const BAR_SHARE = 0.78
const GROUP_SHARE = 0.9
/** Keeps a mean of exactly 18 from looking like no mean. */
const SHORTEST_BAR = 2
const ROW_HEIGHT = 1.9 * LABEL_SIZE
const FEWEST_ROWS = 6
const BOLD = 1.1

export const barColor = (index: number, count: number): ColorName =>
  index === count - 1 ? 'primary' : 'primarySoft'

const textOf = ({ text }: { text: string }) => text
const lengthOf = (value: number, length: number) => (value === 0 ? 0 : Math.max(SHORTEST_BAR, length))

function slots({ groups, legend }: BarModel, start: number, end: number) {
  const step = (end - start) / groups.length
  const slot = Math.min(legend ? (step * GROUP_SHARE) / legend.length : step, WIDEST_BAR / BAR_SHARE)
  const centreOf = (group: number) => start + step * (group + 0.5)
  return {
    slot,
    step,
    thickness: slot * BAR_SHARE,
    categories: groups.map(({ label }, group) => ({ text: label, centre: centreOf(group) })),
    bars: groups.flatMap(({ bars }, group) =>
      bars.map((bar, index) => ({
        ...bar,
        centre: centreOf(group) + slot * (index - (bars.length - 1) / 2),
        color: barColor(index, bars.length)
      }))
    )
  }
}

/** Returns null if the labels would not fit side by side. */
function columns(model: BarModel, frame: Frame): BarPlot | null {
  const { width, base } = frame
  const { y, left, labels, grid, baseline } = uprightAxis(model.range, frame)
  const { slot, step, thickness, categories, bars } = slots(model, left, width)
  const names = categories.map(({ centre, text }) => labelUnder(base, centre, text))
  const namesFit = areApart(names, 0) && widest(names.map(textOf)) <= step + LABEL_GAP / 2
  if (BOLD * widest(bars.map(textOf)) > slot || !namesFit) return null

  const height = base + AXIS_ROOM
  return {
    ...frame,
    height,
    grid,
    axis: [baseline],
    along: 'x',
    stops: categories.map(({ centre }) => ({ x: centre, y: base })),
    bands: categories.map(({ centre }) => ({ x: centre - step / 2, y: 0, width: step, height })),
    bars: bars.map(({ centre, value, color }) => {
      const length = lengthOf(value, base - y(value))
      return { x: centre - thickness / 2, y: base - length, width: thickness, height: length, color }
    }),
    labels: [
      ...labels,
      ...names,
      ...bars.map(({ centre, value, text }): Label => {
        return { x: centre, y: y(value) - LABEL_SIZE * 0.75, text, anchor: 'middle', strong: value > 0 }
      })
    ]
  }
}

function rows(model: BarModel, { width, zoom }: Frame): BarPlot {
  const barCount = model.groups.length * (model.legend?.length ?? 1)
  const nameWidth = widest(model.groups.map(({ label }) => label)) + LABEL_GAP
  // Names that would take half of the width stand above their bars.
  const namesAbove = nameWidth > width / 2
  const base = Math.max(FEWEST_ROWS, barCount * (namesAbove ? 2.5 : 1)) * ROW_HEIGHT
  const { step, categories, bars, ...slot } = slots(model, 0, base)
  const thickness = namesAbove ? ROW_HEIGHT : slot.thickness
  const ticks = roundTicks(model.range)
  const left = namesAbove ? widthOf('0') : nameWidth
  const room = Math.max(BOLD * widest(bars.map(textOf)) + LABEL_GAP, widthOf(String(ticks.at(-1))) / 2)
  const x = linearScale(rangeOf(ticks), left, width - room)

  return {
    width,
    base,
    zoom,
    height: base + AXIS_ROOM,
    grid: ticks.map((tick) => ({ x1: x(tick), x2: x(tick), y1: 0, y2: base })),
    axis: [{ x1: left, x2: left, y1: 0, y2: base }],
    along: 'y',
    stops: categories.map(({ centre }) => ({ x: left, y: centre })),
    bands: categories.map(({ centre }) => ({ x: 0, y: centre - step / 2, width, height: step })),
    bars: bars.map(({ centre, value, color }) => ({
      x: left,
      y: centre - thickness / 2,
      width: lengthOf(value, x(value) - left),
      height: thickness,
      color
    })),
    labels: [
      ...withoutCrowding(ticks.map((tick) => labelUnder(base, x(tick), String(tick)))),
      ...categories.map(({ centre, text }): Label =>
        namesAbove
          ? { x: left + LABEL_GAP / 2, y: centre - thickness / 2 - LABEL_SIZE * 0.75, text, anchor: 'start' }
          : { x: left - LABEL_GAP, y: centre, text, anchor: 'end' }
      ),
      ...bars.map(({ centre, value, text }): Label => {
        return { x: x(value) + LABEL_GAP / 2, y: centre, text, anchor: 'start', strong: value > 0 }
      })
    ]
  }
}

/** Bars stand upright where their labels fit, and lie on their side where they would not. */
export const barPlot = (model: BarModel, frame: Frame) => columns(model, frame) ?? rows(model, frame)
