import { Decimal } from 'decimal.js'
import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { IDONEITA, someDetails, threeExams } from '@/__tests__/support/builders'
import { printableStats } from '../../../../scripts/lib/printableStats'
import { statsOf } from '../statistics'
import cases from './fixtures/statistics.json'

const shown = (exams) => printableStats(statsOf(exams))
const graded = (...pairs) => pairs.map(([grade, credits]) => someDetails({ grade, credits }))

test.each(cases.map((known, index) => [index, known.catches, known]))(
  'known record %i (%s)',
  (_, __, known) => {
    expect(shown(known.exams)).toEqual(known.expected)
  }
)

test('an exact half rounds up', () => {
  expect(shown(graded([18, 9], [25, 9], [27, 10], [28, 12])).weightedMean).toBe('24.83')
})

test('a base comes from the unrounded mean', () => {
  expect(shown(graded([28, 9], [25, 12]))).toMatchObject({ weightedMean: '26.29', weightedBase: '96.38' })
})

test('without a graded exam there is no mean and no base', () => {
  expect(shown([someDetails(IDONEITA)])).toEqual({
    takenCount: 1,
    inAverageCount: 0,
    totalCredits: 9,
    lodeCount: 0,
    arithmeticMean: null,
    weightedMean: null,
    arithmeticBase: null,
    weightedBase: null
  })
})

test('an exam switched out of the means still counts as taken, in credits and in lodi', () => {
  const extra = someDetails({ grade: 30, lode: true, credits: 6, inAverage: false })
  expect(shown([...graded([24, 6]), extra])).toEqual({
    takenCount: 2,
    inAverageCount: 1,
    totalCredits: 12,
    lodeCount: 1,
    arithmeticMean: '24.00',
    weightedMean: '24.00',
    arithmeticBase: '88.00',
    weightedBase: '88.00'
  })
})

test('a previewed change leaves the record’s own figures alone', () => {
  const exams = threeExams()
  expect(shown([...exams, someDetails({ credits: 6 })])).toMatchObject({
    weightedMean: '27.71',
    weightedBase: '101.62'
  })
  expect(shown(exams).weightedMean).toBe('27.60')
})

test('every statistic agrees with decimal.js', () => {
  const sum = (values) => Decimal.sum(0, ...values)
  const quotient = (top, bottom) =>
    bottom.isZero() ? null : top.div(bottom).toFixed(2, Decimal.ROUND_HALF_UP)
  fc.assert(
    fc.property(fc.array(anyDetails, { maxLength: 45, size: 'max' }), (exams) => {
      const inAverage = exams.filter((exam) => exam.resultKind === 'grade' && exam.inAverage !== false)
      const count = new Decimal(inAverage.length)
      const grades = sum(inAverage.map((exam) => exam.grade))
      const credits = sum(inAverage.map((exam) => exam.credits))
      const weighted = sum(inAverage.map((exam) => new Decimal(exam.grade).times(exam.credits)))
      expect(shown(exams)).toEqual({
        takenCount: exams.length,
        inAverageCount: inAverage.length,
        totalCredits: sum(exams.map((exam) => exam.credits)).toNumber(),
        lodeCount: exams.filter((exam) => exam.lode).length,
        arithmeticMean: quotient(grades, count),
        weightedMean: quotient(weighted, credits),
        arithmeticBase: quotient(grades.times(110), count.times(30)),
        weightedBase: quotient(weighted.times(110), credits.times(30))
      })
    }),
    SEEDED
  )
})
