import { anExam, threeExams } from '@/__tests__/support/builders'
import { nearestStop } from '../geometry/plot'
import { plotOf, readValue } from './plots'

const record = [...threeExams(), anExam({ grade: 24, courseYear: 2, examType: 'elective' })]
const endOf = (plot, bar) => (plot.along === 'x' ? bar.y : bar.x + bar.width)
const startOf = (plot, bar) => (plot.along === 'x' ? bar.y + bar.height : bar.x)

describe.each([
  ['upright', 'x', {}],
  ['on their side', 'y', { width: 246, textScale: 3 }]
])('bars %s', (_, along, size) => {
  describe.each([
    ['grades', 0, [0, 0, 0, 0, 0, 0, 2, 0, 0, 0, 0, 0, 0, 1]],
    ['years', 0, [2, 2, 0, 0, 0, 1]],
    ['types', 0, [2, 1, 2]],
    ['averages', 18, [27, 27.6, 24, 24]]
  ])('%s', (name, origin, values) => {
    const lastYear = anExam({ resultKind: 'idoneita', grade: null, courseYear: 6, examType: 'other' })
    const exams = name === 'averages' ? record : [...record, lastYear]
    // Six course years have room to stand upright on any phone, so they are squeezed further.
    const plot = plotOf(name, exams, name === 'years' && along === 'y' ? { width: 55 } : size)

    test('run from the start of the axis to their values', () => {
      expect(plot.along).toBe(along)
      expect(plot.bars.map((bar) => readValue(plot, endOf(plot, bar)))).toEqual(values)
      expect(plot.bars.map((bar) => readValue(plot, startOf(plot, bar)))).toEqual(values.map(() => origin))
    })

    test('are found by a touch on any corner, and lie within the band that marks them', () => {
      plot.bars.forEach((bar, index) => {
        const group = name === 'averages' ? index >> 1 : index
        const band = plot.bands[group]
        for (const [x, y] of [
          [bar.x, bar.y],
          [bar.x + bar.width, bar.y + bar.height]
        ]) {
          expect(nearestStop(plot, { x: x * plot.zoom, y: y * plot.zoom })).toBe(group)
          expect([
            x >= band.x,
            x <= band.x + band.width,
            y >= band.y,
            y <= band.y + band.height
          ]).not.toContain(false)
        }
      })
    })
  })
})

test('half a point in Grade average is over 7 points long, whatever the other means are', () => {
  const gaps = [18, 26, 29].map((grade) => {
    const exams = [
      anExam({ grade: grade + 1 }),
      anExam({ grade }),
      anExam({ grade: grade + 1, courseYear: 2 })
    ]
    const { bars } = plotOf('averages', exams)
    return bars[2].height - bars[0].height
  })
  expect(gaps[0]).toBeGreaterThan(7)
  for (const gap of gaps) expect(gap).toBeCloseTo(gaps[0])
})

test('a mean of 18 has a bar, and a year without a mean has none', () => {
  const { bars } = plotOf('averages', [anExam({ grade: 18 })])
  expect(bars.map(({ height }) => height)).toEqual([2, 2])
})

test('the 14 grades stand upright on a 360-point screen', () => {
  expect(plotOf('grades', record, { width: 286 }).along).toBe('x')
})
