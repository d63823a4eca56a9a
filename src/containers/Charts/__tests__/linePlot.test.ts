import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { anExam, manyExams, threeExams } from '@/__tests__/support/builders'
import { dayOf } from '@/domain/calendarDay'
import { touchedDot } from '../geometry/linePlot'
import { nearestStop, widthOf } from '../geometry/plot'
import { labelsUnder, plotOf, readValue } from './plots'

const record = [...threeExams(), anExam({ date: '2025-02-10', credits: 15, grade: 18 })]
const on = (...dates) => dates.map((date) => anExam({ date }))
const valuesOf = (plot, points) => points.map(({ y }) => readValue(plot, y))
const textUnder = (plot) =>
  labelsUnder(plot)
    .map(({ text }) => text)
    .join(', ')

test('Career trend has the means at even steps, each with its grade on the same axis', () => {
  const plot = plotOf('career', record)
  expect(valuesOf(plot, plot.line)).toEqual([30, 27.6, 22.8])
  expect(valuesOf(plot, plot.gradeDots)).toEqual([30, 24, 18])
  expect(plot.gradeDots.map(({ x }) => x)).toEqual(plot.line.map(({ x }) => x))
  expect(labelsUnder(plot).map(({ x, text }) => [text, x])).toEqual(
    plot.line.map(({ x }, index) => [`${index + 1}`, x])
  )
})

test('Degree base has the bases at their dates', () => {
  const plot = plotOf('base', record)
  const [first, second, third] = plot.line.map(({ x }) => x)
  expect(valuesOf(plot, plot.line)).toEqual([110, 101.2, 83.6])
  expect((second - first) / (third - first)).toBeCloseTo(123 / 364, 3)
  expect(plot.gradeDots).toEqual([])
})

test.each([
  ['career', 30],
  ['base', 110]
])('the axis of %s ends at full marks', (name, top) => {
  const plot = plotOf(name, [anExam({ grade: 30 })])
  expect(readValue(plot, plot.grid.at(-1).y1)).toBe(top)
})

test.each([
  [['2024-02-12'], '12 Feb, 2024'],
  [['2024-02-12', '2024-02-14'], '12 Feb, 13 Feb, 14 Feb, 2024'],
  [['2023-12-30', '2024-01-02'], '30 Dec, 31 Dec, 1 Jan, 2 Jan, 2023, 2024'],
  [['2024-02-12', '2024-06-14'], 'Feb, Mar, Apr, May, Jun, Jul, 2024'],
  [['2022-01-20', '2024-09-14'], 'Jan, Jul, Jan, Jul, Jan, Jul, Jan, 2022, 2023, 2024, 2025'],
  [['2015-07-01', '2020-11-01'], '2015, 2016, 2017, 2018, 2019, 2020, 2021']
])('the dates %j are labelled %s', (dates, labels) => {
  expect(textUnder(plotOf('base', on(...dates)))).toBe(labels)
})

test('an exam on a labelled day stands over that tick mark', () => {
  const plot = plotOf('base', on('2024-02-12', '2024-04-01', '2024-06-14'))
  const { x } = labelsUnder(plot).find(({ text }) => text === 'Apr')
  expect(plot.stops[1].x).toBe(x)
  expect(plot.axis).toContainEqual(expect.objectContaining({ x1: x, x2: x }))
})

test('any two dates lie between labelled tick marks, with a year, whole and apart', () => {
  const span = fc.oneof(
    fc.integer({ min: 1, max: 60 }),
    fc.integer({ min: 1, max: 2500 }),
    fc.integer({ min: 1, max: 28000 })
  )
  const screen = fc.record({
    width: fc.constantFrom(246, 286, 316, 446),
    textScale: fc.constantFrom(1, 1.3, 2, 3.57)
  })
  fc.assert(
    fc.property(fc.nat(27000), span, screen, (start, days, size) => {
      const plot = plotOf(
        'base',
        on(...[start, start + days].map((day) => dayOf(new Date(1950, 0, 1 + day, 12)))),
        size
      )
      const labels = labelsUnder(plot)
      const marks = plot.axis.slice(1).map(({ x1 }) => x1)
      expect(plot.stops[0].x).toBeGreaterThanOrEqual(marks[0])
      expect(plot.stops[1].x).toBeLessThanOrEqual(marks.at(-1))
      expect(labels.length).toBeGreaterThan(1)
      expect(textUnder(plot)).toMatch(/\d{4}/)
      labels.forEach(({ x, y, text }, index) => {
        const next = labels[index + 1]
        const limit = next?.y === y ? next.x - widthOf(next.text) / 2 : plot.width
        expect(marks).toContain(x)
        expect(x - widthOf(text) / 2).toBeGreaterThan(-0.01)
        expect(x + widthOf(text) / 2).toBeLessThan(limit + 0.01)
      })
    }),
    { ...SEEDED, numRuns: 300 }
  )
})

test.each(['career', 'base'])('in %s, a touch finds the nearest exam, also beyond the ends', (name) => {
  const plot = plotOf(name, record, { textScale: 2 })
  const between = plot.stops[0].x + plot.stops[1].x
  expect([-50, between - 1, between + 1, 900].map((x) => nearestStop(plot, { x, y: 0 }))).toEqual([
    0, 0, 1, 2
  ])
})

test('between exams of one day, the height of the touch decides', () => {
  const plot = plotOf(
    'base',
    [30, 18, 27].map((grade) => anExam({ grade }))
  )
  expect(plot.stops.map(({ y }) => nearestStop(plot, { x: 0, y }))).toEqual([0, 1, 2])
})

test.each([1, 2])('a touch beside a grade’s dot finds its exam, at %d times the text size', (textScale) => {
  const plot = plotOf('career', manyExams(40), { textScale })
  const beside = ({ x, y }) => ({ x: x * textScale + 4, y: y * textScale })
  // The lowest grades are far from the line.
  const lowest = [0, 13, 26, 39]
  expect(lowest.map((index) => touchedDot(plot, beside(plot.grades[index])))).toEqual(lowest)
  expect(touchedDot(plot, { x: 100, y: -40 })).toBeUndefined()
})

test('of 5,000 exams only what can be seen is drawn, and each can be chosen', () => {
  const plot = plotOf('career', manyExams(5000))
  expect(plot.stops).toHaveLength(5000)
  expect(plot.line.length).toBeLessThan(2 * plot.width)
  expect(plot.line.at(-1)).toEqual(plot.stops.at(-1))
  expect(plot.gradeDots.length).toBeLessThan(1000)
  expect(new Set(valuesOf(plot, plot.gradeDots)).size).toBe(13)
})
