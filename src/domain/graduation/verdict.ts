import { GRADE_RANGE } from '../exams/exam'
import type { Hundredths } from '../exams/statistics'
import { type CourseRules, dropsWholeExams } from './courseRules'
import type { Mark } from './mark'
import type { Goal } from './plan'
import { HIGHEST_AVERAGE, leastAverage, LOWEST_AVERAGE } from './search'

/** `mark` is what the average needed gives, or else 30 in all, or the final mark. */
export type Verdict = { goal: Goal; mark: Mark; wholeGrade?: WholeGrade } & (
  | { kind: 'average' | 'safe'; average: Hundredths; pointsShort: 0 }
  | { kind: 'lodi' | 'short' | 'met' | 'missed'; average: null; pointsShort: number }
)

/** This is the least of 18 to 30L that, in each open exam, reaches the goal as every higher one does. */
export type WholeGrade = { grade: number; lode: boolean; mark: Mark; isForOneExam: boolean }

/** These are the marks that are possible while exams are open. `isOneExam` is set if one exam to take is all that is open. */
export type Prospects = { withAll(value: Hundredths): Mark; withAllLode: Mark; isOneExam: boolean }

function leastWholeGrade({ withAll, withAllLode, isOneExam }: Prospects, reaches: (mark: Mark) => boolean) {
  let least = { grade: GRADE_RANGE.max, lode: true, mark: withAllLode }
  for (let grade = GRADE_RANGE.max; grade >= GRADE_RANGE.min; grade--) {
    const mark = withAll(grade * 100)
    if (!reaches(mark)) break
    least = { grade, lode: false, mark }
  }
  return { ...least, isForOneExam: isOneExam }
}

export function verdictOf(goal: Goal, rules: CourseRules, outcome: Mark | Prospects): Verdict {
  const shortfall = ({ total }: Mark) => Math.max(0, (goal === 'lode' ? rules.lodeThreshold : goal) - total)
  const reaches = (mark: Mark) => shortfall(mark) === 0
  if ('total' in outcome) {
    const kind = reaches(outcome) ? 'met' : 'missed'
    return { goal, kind, mark: outcome, average: null, pointsShort: shortfall(outcome) }
  }

  const average = leastAverage((value) => reaches(outcome.withAll(value)))
  const mark = outcome.withAll(average ?? HIGHEST_AVERAGE)
  const pointsShort = shortfall(mark)
  if (!reaches(outcome.withAllLode)) return { goal, kind: 'short', mark, average: null, pointsShort }

  // One exam gives no average, and where whole exams are dropped an average promises nothing.
  const wholeGrade =
    outcome.isOneExam || dropsWholeExams(rules) ? leastWholeGrade(outcome, reaches) : undefined
  if (average === null) return { goal, kind: 'lodi', mark, wholeGrade, average, pointsShort }
  const kind = average === LOWEST_AVERAGE ? 'safe' : 'average'
  return { goal, kind, mark, wholeGrade, average, pointsShort: 0 }
}

export type GoalStanding = 'lost' | 'open' | 'secure'

/** Where whole exams are dropped, 18 in each of several exams does not show that every mix of grades will do. */
export function goalStandingOf({ kind, wholeGrade }: Verdict): GoalStanding {
  if (kind === 'short' || kind === 'missed') return 'lost'
  const anyPassWillDo = wholeGrade
    ? wholeGrade.isForOneExam && wholeGrade.grade === GRADE_RANGE.min
    : kind === 'safe'
  return kind === 'met' || anyPassWillDo ? 'secure' : 'open'
}

const difficultyOf = ({ kind, average, pointsShort }: Verdict) =>
  kind === 'met' ? 0 : (average ?? HIGHEST_AVERAGE + pointsShort)

export const isEasier = (verdict: Verdict, other: Verdict) =>
  goalStandingOf(verdict) !== 'lost' &&
  (goalStandingOf(other) === 'lost' || difficultyOf(verdict) < difficultyOf(other))
