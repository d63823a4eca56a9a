import { GRADE_RANGE } from '../exams/exam'
import { DEGREE_SCALE, type Hundredths } from '../exams/statistics'
import type { CourseRules } from './courseRules'
import { type Exact, exactOf, nearestWhole, nextWhole, plus, quotient, toHundredths } from './exact'
import type { Plan } from './plan'
import { dropLowest, type Pool } from './pool'

function convert(sum: Hundredths, weight: number, { multiplier, offset }: CourseRules) {
  const product =
    multiplier === null
      ? quotient(sum * 100 * DEGREE_SCALE, weight * GRADE_RANGE.max)
      : quotient(sum * Math.round(multiplier * 10_000), weight * 100)
  return plus(product, toHundredths(offset))
}

function round(start: Exact, { rounding }: CourseRules) {
  if (rounding === 'none') return start
  return exactOf(100 * (rounding === 'up' ? nextWhole(start) : nearestWhole(start)))
}

export function markOf(pool: Pool, { rules, thesisPoints, bonusPoints }: Plan) {
  if (pool.weight === 0) return null
  const { sum, weight, dropped } = dropLowest(pool, rules)
  const converted = convert(sum, weight, rules)
  const lodePoints = Math.min(
    pool.lodeCount * toHundredths(rules.pointsPerLode),
    toHundredths(rules.lodePointsCap ?? Infinity)
  )
  const unroundedStart = plus(converted, lodePoints)
  const start = round(unroundedStart, rules)
  const unroundedTotal = plus(start, toHundredths(thesisPoints ?? 0) + toHundredths(bonusPoints))
  const total = nearestWhole(unroundedTotal)
  return {
    dropped,
    /** The sum and the weight are those of what is left after the drop. */
    sum,
    weight,
    mean: quotient(sum * 100, weight),
    converted,
    lodeCount: pool.lodeCount,
    lodePoints,
    unroundedStart,
    start,
    unroundedTotal,
    total,
    final: Math.min(total, DEGREE_SCALE),
    lodePossible: total >= rules.lodeThreshold
  }
}

export type Mark = NonNullable<ReturnType<typeof markOf>>
