import type { Hundredths } from '../exams/statistics'
import type { Mark } from './mark'
import type { CourseRules, Goal } from './plan'
import { HIGHEST_AVERAGE, leastAverage, LOWEST_AVERAGE } from './search'

/** How a goal stands. `mark` is what the average needed gives, or else 30 in all, or the final mark. */
export type Verdict = { goal: Goal; mark: Mark } & (
  | { kind: 'average' | 'safe'; average: Hundredths; pointsShort: 0 }
  | { kind: 'lodi' | 'short' | 'met' | 'missed'; average: null; pointsShort: number }
)

/** The marks that are still possible: one if nothing is open, or else one for each value of the open exams. */
export type Prospects = Mark | { withAll(value: Hundredths): Mark; withAllLode: Mark }

export function verdictOf(goal: Goal, rules: CourseRules, prospects: Prospects): Verdict {
  const shortfall = ({ total }: Mark) => Math.max(0, (goal === 'lode' ? rules.lodeThreshold : goal) - total)
  if ('total' in prospects) {
    const pointsShort = shortfall(prospects)
    return { goal, kind: pointsShort === 0 ? 'met' : 'missed', mark: prospects, average: null, pointsShort }
  }

  const { withAll, withAllLode } = prospects
  const average = leastAverage((value) => shortfall(withAll(value)) === 0)
  const mark = withAll(average ?? HIGHEST_AVERAGE)
  if (average !== null)
    return { goal, kind: average === LOWEST_AVERAGE ? 'safe' : 'average', mark, average, pointsShort: 0 }
  return {
    goal,
    kind: shortfall(withAllLode) === 0 ? 'lodi' : 'short',
    mark,
    average,
    pointsShort: shortfall(mark)
  }
}
