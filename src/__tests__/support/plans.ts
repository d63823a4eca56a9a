import * as fc from 'fast-check'
import { nearestHundredths } from '@/domain/graduation/exact'
import { currentMark, forecastOf } from '@/domain/graduation/forecast'
import { STANDARD_RULES } from '@/domain/graduation/courseRules'
import { EMPTY_PLAN } from '@/domain/graduation/plan'
import { withTriedGrades } from '@/domain/graduation/whatIf'

const between = (min, max) => fc.integer({ min, max })
const decimal = (min, max, scale = 100) => between(min * scale, max * scale).map((value) => value / scale)
const usuallyOr = (usual, other) => fc.oneof(fc.constant(usual), fc.constant(usual), other)

const credits = fc.oneof(fc.constantFrom(3, 6, 9, 12), between(1, 30))
const grade = between(18, 31).map((value) => ({ grade: Math.min(value, 30), lode: value === 31 }))
const noGrade = fc.constant({ grade: null, lode: false })
const recognised = fc
  .boolean()
  .map((replacesUngraded) => ({ resultKind: 'riconosciuto', grade: null, lode: false, replacesUngraded }))
const listOf = (item, prefix, maxLength) =>
  fc
    .array(item, { maxLength, size: 'max' })
    .map((items) => items.map((parts, index) => Object.assign({ id: `${prefix}${index}` }, ...parts)))

export const anyExams = listOf(
  fc.tuple(
    fc.record({ credits, inAverage: fc.nat(9).map((draw) => draw < 9) }),
    fc.oneof({ weight: 8, arbitrary: grade }, noGrade, recognised)
  ),
  'exam',
  20
)

export const anyRules = fc
  .tuple(
    fc.oneof(
      fc.record({
        mean: fc.constantFrom('weighted', 'arithmetic'),
        dropUnit: fc.constant('exams'),
        dropCount: fc.oneof(between(0, 3), between(0, 10))
      }),
      fc.record({
        mean: fc.constant('weighted'),
        dropUnit: fc.constant('credits'),
        dropCount: between(0, 60)
      })
    ),
    fc.record({
      lodeValue: fc.oneof(between(30, 33), decimal(30, 33)),
      multiplier: usuallyOr(null, decimal(1, 5, 10000)),
      offset: usuallyOr(0, decimal(-20, 40)),
      pointsPerLode: usuallyOr(0, decimal(0, 2)),
      lodePointsCap: usuallyOr(null, decimal(0, 10)),
      rounding: fc.constantFrom('none', 'nearest', 'up'),
      lodeThreshold: between(110, 120)
    })
  )
  .map(([drop, rest]) => ({ ...drop, ...rest }))

export const anyPlan = fc.record({
  rules: anyRules,
  thesisPoints: decimal(0, 15),
  bonusPoints: usuallyOr(0, decimal(0, 15)),
  goal: fc.oneof({ weight: 8, arbitrary: between(85, 110) }, fc.constantFrom('lode', 66, null)),
  ungradedTotal: usuallyOr(null, between(0, 60)),
  planned: listOf(
    fc.tuple(
      fc.record({ credits, graded: fc.nat(5).map((draw) => draw < 5) }),
      fc.oneof({ weight: 2, arbitrary: noGrade }, grade)
    ),
    'planned',
    8
  )
})

export const aPlan = ({ rules, ...rest } = {}) => ({
  ...EMPTY_PLAN,
  ...rest,
  rules: { ...STANDARD_RULES, ...rules }
})

export const anyRequiredCredits = fc.oneof(fc.constantFrom(null, 120, 180, 300), between(1, 400))

/** What if's forecast, with the mean and the starting mark of the recorded exams alone. */
export function whatIfForecast(exams, plan, required) {
  const tried = withTriedGrades(exams, plan)
  return { ...forecastOf(tried.exams, tried.plan, required), current: currentMark(exams, plan) }
}

/** The app's figures, in the shape of the brute force's. */
export function figuresOf(exams, plan, required = null) {
  const { current, final, open, verdict, credits } = whatIfForecast(exams, plan, required)
  return {
    mean: current ? nearestHundredths(current.mean) : undefined,
    start: current ? nearestHundredths(current.start) : undefined,
    withAll18: (open?.withAll18 ?? final)?.total,
    withAllLode: (open?.withAllLode ?? final)?.total,
    needed: verdict?.average ?? undefined,
    verdict: verdict?.kind,
    pointsShort: verdict?.pointsShort,
    restCredits: credits.rest,
    restExams: credits.restExams.length
  }
}

/** Parses what release 1.2.0 wrote before the thesis was answered, with those answers as a plan now holds them. */
export const parseReleased = (text) =>
  JSON.parse(text, (_key, value) => {
    if (value?.ungradedCredits !== null) return value
    const { ungradedCredits, ...plan } = value
    return { ...plan, thesisPoints: plan.thesisPoints || null, ungradedTotal: null }
  })
