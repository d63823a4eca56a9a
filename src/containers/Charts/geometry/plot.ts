import type { Range } from '@/domain/validation'
import type { ColorName } from '@/theme'
import { linearScale, rangeOf, roundTicks } from './scales'

// A plot is plain geometry, so that one component draws every chart and one finds what was touched.

export type Point = { x: number; y: number }
export type Box = Point & { width: number; height: number }
export type Rule = { x1: number; y1: number; x2: number; y2: number }
export type Label = Point & { text: string; anchor: 'start' | 'middle' | 'end'; strong?: boolean }

/** This is the room for a plot: its width and the place of its baseline. For large text, the drawing is magnified by `zoom`. */
export type Frame = { width: number; base: number; zoom: number }

export type Plot = Frame & {
  height: number
  labels: Label[]
  grid: Rule[]
  axis: Rule[]
  /** The points or groups of bars stand here, in the model's order. */
  stops: Point[]
  along: 'x' | 'y'
}

export type LinePlot = Plot & { line: Point[]; dots: Point[]; grades: Point[]; gradeDots: Point[] }
export type BarPlot = Plot & { bars: (Box & { color: ColorName })[]; bands: Box[] }

export const LABEL_SIZE = 11
export const LABEL_GAP = 6
/** This is the strip under the baseline, whose labels must clear the lowest label of the upright axis. */
export const AXIS_ROOM = 2 * LABEL_SIZE

const BASE = 196
/** Seven labels fit above it. */
const LOWEST_BASE = 110
/** Beyond it no axis fits a phone. The text around the drawing grows on. */
const LARGEST_ZOOM = 2

export function frameOf(width: number, textScale: number): Frame {
  const zoom = Math.min(textScale, LARGEST_ZOOM)
  return { width: width / zoom, base: Math.max(LOWEST_BASE, BASE / zoom), zoom }
}

/** SVG cannot measure text before drawing it. System fonts stay under this width. */
export const widthOf = (text: string) => text.length * LABEL_SIZE * 0.64

export const widest = (texts: string[]) => Math.max(...texts.map(widthOf))

export function uprightAxis(range: Range, { width, base }: Frame) {
  const ticks = roundTicks(range)
  const y = linearScale(rangeOf(ticks), base, LABEL_SIZE + LABEL_GAP)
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
    baseline: { x1: left, x2: width, y1: base, y2: base }
  }
}

export const labelUnder = (base: number, x: number, text: string): Label => ({
  x,
  y: base + AXIS_ROOM - LABEL_SIZE * 0.7,
  text,
  anchor: 'middle'
})

export const areApart = (labels: Label[], gap = LABEL_GAP) =>
  labels.every((label, index) => {
    const next = labels[index + 1]
    return !next || next.x - label.x >= (widthOf(label.text) + widthOf(next.text)) / 2 + gap
  })

/** Keeps every nth label of a row, for the smallest n at which none touch. */
export function withoutCrowding(labels: Label[]): Label[] {
  for (let step = 1; ; step++) {
    const kept = labels.filter((_, index) => index % step === 0)
    if (areApart(kept)) return kept
  }
}

/** Returns the stop nearest to a touch along the plot. The other direction only decides between exams of one day. */
export function nearestStop({ stops, along, zoom }: Plot, touch: Point) {
  const across = along === 'x' ? 'y' : 'x'
  const distance = (index: number, direction: 'x' | 'y') =>
    Math.abs(stops[index]![direction] - touch[direction] / zoom)
  let nearest = 0
  for (let index = 1; index < stops.length; index++) {
    const gain =
      distance(nearest, along) - distance(index, along) || distance(nearest, across) - distance(index, across)
    if (gain >= 0) nearest = index
  }
  return nearest
}
