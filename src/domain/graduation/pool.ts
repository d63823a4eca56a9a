import type { Hundredths } from '../exams/statistics'
import type { CourseRules } from './courseRules'

/** The course's rules see recorded and planned exams alike. An exam that stands for the unlisted credits has no id. */
export type Counted = { id: string | null; credits: number; value: Hundredths; lode: boolean }

/** A pool holds what the rules need of any number of exams: their sums, and the few that could be dropped. */
export type Pool = {
  /** A weighted mean counts credits here, and an arithmetic one counts exams. */
  weight: number
  sum: Hundredths
  /** It is counted in the unit in which grades are dropped. */
  size: number
  lodeCount: number
  /** They are in the order in which they would be dropped. */
  lowest: readonly Counted[]
}

export type Dropped = { exam: Counted; credits: number }

export const EMPTY_POOL: Pool = { weight: 0, sum: 0, size: 0, lodeCount: 0, lowest: [] }

const weightOf = (credits: number, rules: CourseRules) => (rules.mean === 'weighted' ? credits : 1)
const sizeOf = (credits: number, rules: CourseRules) => (rules.dropUnit === 'credits' ? credits : 1)

const dropsBefore = (a: Counted, b: Counted) =>
  a.value < b.value || (a.value === b.value && a.credits > b.credits)

export function addToPool(pool: Pool, exams: readonly Counted[], rules: CourseRules): Pool {
  let { weight, sum, size, lodeCount } = pool
  const lowest = [...pool.lowest]
  for (const exam of exams) {
    weight += weightOf(exam.credits, rules)
    sum += exam.value * weightOf(exam.credits, rules)
    size += sizeOf(exam.credits, rules)
    if (exam.lode) lodeCount += 1

    // An exam has at least one credit, so in either unit no more than `dropCount` exams are touched.
    let index = lowest.length
    while (index > 0 && dropsBefore(exam, lowest[index - 1]!)) index -= 1
    if (index >= rules.dropCount) continue
    lowest.splice(index, 0, exam)
    if (lowest.length > rules.dropCount) lowest.pop()
  }
  return { weight, sum, size, lodeCount, lowest }
}

/** The exams all take one value. They are pooled once, so each value tried costs the same whatever their number. */
export function poolAtEachValue(
  pool: Pool,
  exams: readonly Pick<Counted, 'id' | 'credits'>[],
  rules: CourseRules
) {
  const valued = (list: typeof exams, value: Hundredths, lode: boolean) =>
    list.map(({ id, credits }) => ({ id, credits, value, lode }))
  const added = addToPool(EMPTY_POOL, valued(exams, 0, false), rules)
  return (value: Hundredths, lode: boolean): Pool => ({
    weight: pool.weight + added.weight,
    sum: pool.sum + value * added.weight,
    size: pool.size + added.size,
    lodeCount: pool.lodeCount + (lode ? exams.length : 0),
    lowest: addToPool(pool, valued(added.lowest, value, lode), rules).lowest
  })
}

/** Leaves the worst grades out, unless nothing would be left. */
export function dropLowest(pool: Pool, rules: CourseRules) {
  let { weight, sum } = pool
  const dropped: Dropped[] = []
  let left = pool.size > rules.dropCount ? rules.dropCount : 0
  for (const exam of pool.lowest) {
    if (left === 0) break
    const credits = rules.dropUnit === 'credits' ? Math.min(left, exam.credits) : exam.credits
    left -= sizeOf(credits, rules)
    weight -= weightOf(credits, rules)
    sum -= exam.value * weightOf(credits, rules)
    dropped.push({ exam, credits })
  }
  return { weight, sum, dropped }
}
