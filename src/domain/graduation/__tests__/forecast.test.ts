import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { bruteForce } from '@/__tests__/support/bruteForce'
import { anExam, aPlannedExam, IDONEITA, RICONOSCIUTO } from '@/__tests__/support/builders'
import {
  anyExams,
  anyPlan,
  anyRequiredCredits,
  aPlan,
  figuresOf,
  whatIfForecast
} from '@/__tests__/support/plans'
import { migratePlan, withoutRecognised } from '@/services/storage/migrations'
import { EMPTY_PLAN } from '../plan'
import { NOT_TRIED, plannedFrom } from '../../planned/plannedExam'
import { hundredthsText, statsOf } from '../../exams/statistics'
import { nearestHundredths } from '../exact'
import { forecastOf } from '../forecast'
import forecasts from './fixtures/forecast.json'
import cases from './fixtures/graduation.json'

const graded = (...pairs) =>
  pairs.map(([grade, credits]) => anExam({ grade: Math.min(grade, 30), lode: grade > 30, credits }))

/** The known careers are plans as releases 1.1.0 and 1.2.0 stored them. */
const migrated = (exams, plan) => withoutRecognised(migratePlan(plan), exams)

function printed(exams, plan, required) {
  const { current, final, open, verdict, credits } = whatIfForecast(exams, migrated(exams, plan), required)
  const markText = (mark) => `${mark.final}${mark.lodePossible ? 'L' : ''}`
  return {
    mean: current && hundredthsText(nearestHundredths(current.mean)),
    start: current && hundredthsText(nearestHundredths(current.start)),
    withAll18: markText(open?.withAll18 ?? final),
    withAllLode: markText(open?.withAllLode ?? final),
    needed: verdict?.average ? hundredthsText(verdict.average) : null,
    restCredits: credits.rest,
    restExams: credits.restExams.length,
    verdict: verdict?.kind,
    pointsShort: verdict?.pointsShort
  }
}

test.each(cases.map((known, index) => [index, known]))('known career %i', (_, { exams, plan, expected }) => {
  const { needed, verdict, ...figures } = printed(exams, plan, null)
  expect({ ...figures, needed: /lodi|short/.test(verdict) ? 'out of reach' : needed }).toMatchObject(expected)
})

test.each(forecasts.map((known, index) => [index, known]))('known forecast %i', (_, known) => {
  expect(printed(known.exams, known.plan, known.requiredCredits)).toEqual(known.expected)
})

test('every figure equals a brute force in fractions', () => {
  fc.assert(
    fc.property(anyExams, anyPlan, anyRequiredCredits, (exams, plan, required) => {
      expect(figuresOf(exams, plan, required)).toEqual(bruteForce(exams, plan, required).figures)
    }),
    { ...SEEDED, numRuns: 120 }
  )
})

test.each([
  [12, { rest: 30, ungraded: 12, total: 180, surplus: 0 }],
  [null, { rest: 42, ungraded: 0, total: 180, surplus: 0 }],
  [50, { rest: 0, ungraded: 50, total: 188, surplus: 8 }]
])('with %j ungraded credits, 120 passed and 18 planned give %j', (ungradedTotal, credits) => {
  const plan = aPlan({ ungradedTotal, planned: [aPlannedExam({ credits: 18 })] })
  expect(forecastOf(graded(...Array(4).fill([27, 30])), plan, 180).credits).toMatchObject(credits)
})

describe('12 recognised credits', () => {
  const exams = [...graded(...Array(4).fill([27, 30])), anExam({ ...RICONOSCIUTO, credits: 12 })]
  const plan = aPlan({ ungradedTotal: 12, thesisPoints: 5, goal: 103 })
  const answer = (list) => figuresOf(list, plan, 180)

  test('take the place of graded exams, and leave the thesis its own', () => {
    expect(answer(exams)).toMatchObject({ restCredits: 36, needed: 2523 })
  })

  test('use the credits without a grade if the student says so', () => {
    const [erasmus] = exams.slice(-1)
    expect(answer([...exams.slice(0, -1), { ...erasmus, replacesUngraded: true }])).toMatchObject({
      restCredits: 48,
      needed: 2557
    })
  })

  test('leave the rest as it was when they are moved back to the exams to take', () => {
    const planned = [plannedFrom('moved', exams.at(-1))]
    expect(figuresOf(exams.slice(0, -1), { ...plan, planned }, 180).restCredits).toBe(36)
  })
})

test('a tried grade moves no figure of the forecast', () => {
  fc.assert(
    fc.property(anyExams, anyPlan, anyRequiredCredits, (exams, plan, required) => {
      const untried = plan.planned.map((exam) => ({ ...exam, ...NOT_TRIED }))
      expect(forecastOf(exams, plan, required)).toEqual(
        forecastOf(exams, { ...plan, planned: untried }, required)
      )
    }),
    { ...SEEDED, numRuns: 40 }
  )
})

test('with the standard rules, the mean and starting mark are the weighted mean and base', () => {
  fc.assert(
    fc.property(anyExams, (exams) => {
      const { mean = null, start = null } = figuresOf(exams, EMPTY_PLAN)
      expect(statsOf(exams)).toMatchObject({ weightedMean: mean, weightedBase: start })
    }),
    SEEDED
  )
})

test('the average needed reaches the goal, and 0.01 less does not', () => {
  fc.assert(
    fc.property(anyExams, anyPlan, (exams, plan) => {
      const { needed } = figuresOf(exams, plan)
      fc.pre(needed > 1800)
      const { reaches } = bruteForce(exams, plan)
      expect([reaches(needed - 1), reaches(needed)]).toEqual([false, true])
    }),
    { ...SEEDED, numRuns: 40 }
  )
})

test('dropping credits may take part of an exam', () => {
  const exams = graded([31, 9], [24, 6], [19, 12], [27, 9])
  const plan = aPlan({
    rules: { lodeValue: 33, pointsPerLode: 0.5, dropUnit: 'credits', dropCount: 9 },
    thesisPoints: 4,
    goal: 105,
    planned: [aPlannedExam({ credits: 9 }), aPlannedExam({ credits: 6 })]
  })
  expect(figuresOf(exams, plan)).toMatchObject({ mean: 2744, start: 10113, withAll18: 94, needed: 2697 })
  expect(forecastOf(exams, plan, null).current.dropped).toMatchObject([
    { exam: { id: exams[2].id }, credits: 9 }
  ])
})

test('a low grade that is dropped whole does not hide the higher ones that fall short', () => {
  // Up to 20 the large exam is the dropped one. Above 20 it counts, and pulls the mean down.
  const exams = graded([20, 1], [30, 12])
  const plan = aPlan({ rules: { dropCount: 1 }, goal: 105, planned: [aPlannedExam({ credits: 12 })] })
  expect(figuresOf(exams, plan)).toMatchObject({ withAll18: 107, needed: 2700 })
})

test('nothing is dropped if nothing would be left', () => {
  const exams = graded([18, 6], [30, 6])
  expect(figuresOf(exams, aPlan({ rules: { dropCount: 2 } })).mean).toBe(2400)
  expect(figuresOf(exams, aPlan({ rules: { dropUnit: 'credits', dropCount: 12 } })).mean).toBe(2400)
  expect(figuresOf(exams, aPlan({ rules: { dropUnit: 'credits', dropCount: 11 } })).mean).toBe(3000)
})

test('the total comes from the exact starting mark, and not from the one shown', () => {
  const plan = aPlan({ rules: { multiplier: 3.7998 } })
  expect(figuresOf(graded([27, 6], [28, 6]), plan)).toMatchObject({ start: 10449, withAll18: 104 })
  const nearer = aPlan({ rules: { multiplier: 3.7999 } })
  expect(figuresOf(graded([27, 6], [28, 6]), nearer)).toMatchObject({ start: 10450, withAll18: 104 })
})

test('without a graded exam there is no figure', () => {
  const plan = aPlan({ goal: 100, planned: [aPlannedExam({ graded: false })] })
  expect(forecastOf([anExam(IDONEITA)], plan, null)).toMatchObject({
    current: null,
    final: null,
    open: null,
    verdict: null
  })
})

test('the largest record stays exact', () => {
  const exams = graded(...Array.from({ length: 5000 }, (_, index) => [index % 7 ? 31 : 29, 30]))
  const plan = aPlan({ rules: { lodeValue: 32.99, multiplier: 4.9999, pointsPerLode: 1.99, rounding: 'up' } })
  expect(figuresOf(exams, plan)).toEqual(bruteForce(exams, plan).figures)
})
