import { scaleBand } from 'd3-scale'
import { i18n } from '@/languages/i18n'
import type { ColorName } from '@/theme'
import type { BarModel } from './chartModels'
import {
  AXIS_ROOM,
  BOLD,
  type Label,
  LABEL_GAP,
  LABEL_SIZE,
  labelUnder,
  type Plot,
  PLOT_BASE,
  PLOT_HEIGHT,
  roundScale,
  uprightAxis,
  widest,
  widthOf,
  withoutCrowding
} from './plot'

const WIDEST_BAR = 44
const BAR_SHARE = 0.78
const GROUP_PADDING = 0.1
const ROW_HEIGHT = 1.9 * LABEL_SIZE
const FEWEST_ROWS = 6

/** The last bar of a group has the strong colour. */
export const barColor = (index: number, count: number): ColorName =>
  index === count - 1 ? 'primary' : 'primarySoft'

const textOf = ({ text }: { text: string }) => text

/** Places the groups, and the bars within them, along one direction. */
function slots({ groups, legend }: BarModel, start: number, end: number) {
  const band = scaleBand(groups.keys(), [start, end]).padding(legend ? GROUP_PADDING : 0)
  const slot = Math.min(band.bandwidth() / (legend?.length ?? 1), WIDEST_BAR / BAR_SHARE)
  const centreOf = (group: number) => band(group)! + band.bandwidth() / 2
  return {
    slot,
    step: band.step(),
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

function valueScale({ groups }: BarModel) {
  return roundScale(0, Math.max(1, ...groups.flatMap(({ bars }) => bars.map(({ value }) => value))))
}

/** Null if the labels would not fit side by side. */
function columns(model: BarModel, width: number) {
  const { y, left, labels, grid, baseline } = uprightAxis(valueScale(model), width)
  const { slot, step, thickness, categories, bars } = slots(model, left, width)
  if (BOLD * widest(bars.map(textOf)) > slot || widest(categories.map(textOf)) > step) return null

  return {
    height: PLOT_HEIGHT,
    axisTitles: { vertical: model.valueTitle, horizontal: model.categoryTitle },
    grid,
    baseline,
    bars: bars.map(({ centre, value, color }) => ({
      x: centre - thickness / 2,
      y: y(value),
      width: thickness,
      height: PLOT_BASE - y(value),
      color
    })),
    labels: [
      ...labels,
      ...categories.map(({ centre, text }) => labelUnder(PLOT_BASE, centre, text)),
      ...bars.map(({ centre, value, text }): Label => {
        return { x: centre, y: y(value) - LABEL_SIZE * 0.75, text, anchor: 'middle', strong: value > 0 }
      })
    ]
  }
}

function rows(model: BarModel, width: number) {
  const barCount = model.groups.length * (model.legend?.length ?? 1)
  const nameWidth = widest(model.groups.map(({ label }) => label)) + LABEL_GAP
  // Names that would take half of the width stand above their bars.
  const namesAbove = nameWidth > width / 2
  const base = Math.max(FEWEST_ROWS, barCount * (namesAbove ? 3 : 1)) * ROW_HEIGHT
  const { thickness, categories, bars } = slots(model, 0, base)
  const { scale, ticks } = valueScale(model)
  const left = namesAbove ? widthOf('0') : nameWidth
  const room = Math.max(BOLD * widest(bars.map(textOf)) + LABEL_GAP, widthOf(String(ticks.at(-1))) / 2)
  const x = scale.range([left, width - room])

  return {
    height: base + AXIS_ROOM,
    axisTitles: { vertical: model.categoryTitle, horizontal: model.valueTitle },
    grid: ticks.map((tick) => ({ x1: x(tick), x2: x(tick), y1: 0, y2: base })),
    baseline: { x1: left, x2: left, y1: 0, y2: base },
    bars: bars.map(({ centre, value, color }) => ({
      x: left,
      y: centre - thickness / 2,
      width: x(value) - left,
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

function summaryOf({ groups, legend, categoryTitle }: BarModel) {
  const parts = groups.map(({ label, bars }) => {
    const values = bars.map(({ text }, index) => (legend ? `${legend[index]} ${text}` : text))
    return `${categoryTitle} ${label}: ${values.join(', ') || i18n.t('common.noValue')}`
  })
  return parts.join('; ')
}

/** Bars stand upright where their labels fit, and lie on their side where they would not. */
export const barPlot = (model: BarModel, width: number): Plot => ({
  width,
  summary: summaryOf(model),
  ...(columns(model, width) ?? rows(model, width))
})
