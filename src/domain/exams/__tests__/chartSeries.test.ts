import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { anExam, IDONEITA } from '@/__tests__/support/builders'
import { chartSeriesOf } from '../chartSeries'
import { statsOf } from '../statistics'

const series = chartSeriesOf([
  anExam({ date: '2025-02-01', grade: 30, credits: 3, courseYear: 4, examType: 'elective' }),
  anExam({ date: '2024-01-10', grade: 30, lode: true, credits: 9 }),
  anExam({ date: '2024-09-01', ...IDONEITA, credits: 3, courseYear: 2, examType: 'other' }),
  anExam({ date: '2024-06-10', grade: 24, credits: 6 })
])

test('the career runs in date order over graded exams', () => {
  // 270 / 9, 414 / 15 and 504 / 18
  expect(series.career.map(({ exam, ...figures }) => ({ date: exam.date, ...figures }))).toEqual([
    { date: '2024-01-10', weightedMean: 3000, weightedBase: 11000 },
    { date: '2024-06-10', weightedMean: 2760, weightedBase: 10120 },
    { date: '2025-02-01', weightedMean: 2800, weightedBase: 10267 }
  ])
})

test('there are 14 grade bars, and a 30L counts under 30L only', () => {
  expect(series.grades.map(({ label, exams }) => `${label}:${exams.length}`).join(' ')).toBe(
    '18:0 19:0 20:0 21:0 22:0 23:0 24:1 25:0 26:0 27:0 28:0 29:0 30:1 30L:1'
  )
})

test('a course year without graded exams has a count but no averages', () => {
  expect(
    series.years.map(({ courseYear, stats }) => [
      courseYear,
      stats.takenCount,
      stats.arithmeticMean,
      stats.weightedMean
    ])
  ).toEqual([
    [1, 2, 2700, 2760],
    [2, 1, null, null],
    [3, 0, null, null],
    [4, 1, 3000, 3000]
  ])
})

test('types count ungraded exams too', () => {
  expect(Object.entries(series.types).map(([type, exams]) => [type, exams.map(({ date }) => date)])).toEqual([
    ['mandatory', ['2024-01-10', '2024-06-10']],
    ['elective', ['2025-02-01']],
    ['other', ['2024-09-01']]
  ])
})

test('an exam switched out of the means counts in the frequencies and in no mean', () => {
  const extra = anExam({ grade: 18, inAverage: false })
  const { career, grades, years, types } = chartSeriesOf([extra, anExam({ grade: 28 })])
  expect(career).toMatchObject([{ weightedMean: 2800, weightedBase: 10267 }])
  expect(grades[0].exams).toEqual([extra])
  expect(years[0].exams).toContain(extra)
  expect(years[0].stats).toMatchObject({ arithmeticMean: 2800, weightedMean: 2800 })
  expect(types.mandatory).toContain(extra)
})

test('the career ends on Home’s weighted mean and base', () => {
  fc.assert(
    fc.property(fc.array(anyDetails.map(anExam), { maxLength: 30 }), (exams) => {
      const last = chartSeriesOf(exams).career.at(-1)
      const { weightedMean, weightedBase } = statsOf(exams)
      expect([last?.weightedMean ?? null, last?.weightedBase ?? null]).toEqual([weightedMean, weightedBase])
    }),
    SEEDED
  )
})
