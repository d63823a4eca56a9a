import { scaleLinear } from 'd3-scale'
import { type ColorName, textScale } from '@/theme'

// A plot is plain geometry, so that one component draws every chart.

export type Label = {
  x: number
  y: number
  text: string
  anchor: 'start' | 'middle' | 'end'
  strong?: boolean
}
export type Rule = { x1: number; y1: number; x2: number; y2: number }
export type Point = { x: number; y: number }

export type Plot = {
  width: number
  height: number
  /** The titles above and below the drawing. */
  axisTitles: { vertical: string; horizontal: string }
  summary: string
  labels: Label[]
  grid: Rule[]
  baseline: Rule
  bars?: { x: number; y: number; width: number; height: number; color: ColorName }[]
  line?: { points: Point[]; dots: Point[] }
}

export const TICK_COUNT = 5
export const LABEL_SIZE = 11 * textScale
export const LABEL_GAP = 6
export const PLOT_HEIGHT = 210 + 3 * LABEL_SIZE
/** The strip under the baseline, whose labels must clear the lowest label of the upright axis. */
export const AXIS_ROOM = 2 * LABEL_SIZE
export const PLOT_BASE = PLOT_HEIGHT - AXIS_ROOM

/** SVG cannot measure text before drawing it. System fonts stay under this width. */
export const widthOf = (text: string) => text.length * LABEL_SIZE * 0.64

/** How much wider bold text can be. */
export const BOLD = 1.1

export const widest = (texts: string[]) => Math.max(...texts.map(widthOf))

/** A scale over whole, round ticks that enclose the values. */
export function roundScale(lowest: number, highest: number) {
  const scale = scaleLinear()
    .domain([Math.floor(lowest), Math.ceil(highest)])
    .nice(TICK_COUNT)
  return { scale, ticks: scale.ticks(TICK_COUNT).filter(Number.isInteger) }
}

/** The tick labels and grid lines of an upright value axis, and where the plot starts beside them. */
export function uprightAxis({ scale, ticks }: ReturnType<typeof roundScale>, width: number) {
  const y = scale.copy().range([PLOT_BASE, LABEL_SIZE + LABEL_GAP])
  const left = widest(ticks.map(String)) + LABEL_GAP
  return {
    y,
    left,
    labels: ticks.map((tick): Label => ({
      x: left - LABEL_GAP,
      y: y(tick),
      text: String(tick),
      anchor: 'end'
    })),
    grid: ticks.map((tick) => ({ x1: left, x2: width, y1: y(tick), y2: y(tick) })),
    baseline: { x1: left, x2: width, y1: PLOT_BASE, y2: PLOT_BASE }
  }
}

export const labelUnder = (base: number, x: number, text: string): Label => ({
  x,
  y: base + AXIS_ROOM - LABEL_SIZE * 0.7,
  text,
  anchor: 'middle'
})

/** Keeps every nth label of a row, for the smallest n at which none touch. */
export function withoutCrowding(labels: Label[]): Label[] {
  for (let step = 1; ; step++) {
    const kept = labels.filter((_, index) => index % step === 0)
    const clear = kept.every((label, index) => {
      const next = kept[index + 1]
      return !next || next.x - label.x >= (widthOf(label.text) + widthOf(next.text)) / 2 + LABEL_GAP
    })
    if (clear) return kept
  }
}
