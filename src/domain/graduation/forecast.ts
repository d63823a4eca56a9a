import { type ExamScore, isInAverage } from '../exams/exam'
import type { Hundredths } from '../exams/statistics'
import { type DegreeCredits, degreeCreditsOf } from './degreeCredits'
import { toHundredths } from './exact'
import { type Mark, markOf } from './mark'
import { type CourseRules, isThesisAnswered, type Plan, type PlannedExam } from './plan'
import { creditsOf } from './plannedExams'
import { addToPool, type Counted, EMPTY_POOL, poolAtEachValue } from './pool'
import { LOWEST_AVERAGE } from './search'
import { type Verdict, verdictOf } from './verdict'

export type RecordedExam = ExamScore & { id: string }

export type Forecast = {
  /** From the recorded exams alone. Null while none of them counts. */
  current: Mark | null
  /** With the planned exams. Null while anything is open, or no exam counts. */
  final: Mark | null
  /** The rest, and the graded planned exams without an expected grade. Null if there are none. */
  open: { count: number; credits: number; withAll18: Mark; withAllLode: Mark } | null
  /** Null without a goal, or while no exam counts or is open. */
  verdict: Verdict | null
  credits: DegreeCredits
}

type Gradable = Pick<PlannedExam, 'id' | 'credits' | 'grade' | 'lode'>

function countedOf(exams: readonly Gradable[], rules: CourseRules) {
  const lodeValue = toHundredths(rules.lodeValue)
  const counted: Counted[] = []
  for (const exam of exams) {
    if (!isInAverage(exam)) continue
    const { id, credits, grade, lode } = exam
    counted.push({ id, credits, lode, value: lode ? lodeValue : grade * 100 })
  }
  return counted
}

/** Every graduation figure. The record is read once, so the search costs the same whatever its size. */
export function forecastOf(
  exams: readonly RecordedExam[],
  plan: Plan,
  requiredCredits: number | null
): Forecast {
  const { rules, goal } = plan
  const credits = degreeCreditsOf(exams, plan, requiredCredits)
  const graded = plan.planned.filter((exam) => exam.graded)
  const recorded = addToPool(EMPTY_POOL, countedOf(exams, rules), rules)
  const known = addToPool(recorded, countedOf(graded, rules), rules)
  const current = markOf(recorded, plan)

  const open = [
    ...graded.filter((exam) => exam.grade === null),
    ...credits.restExams.map((size) => ({ id: null, credits: size }))
  ]
  if (open.length === 0) {
    const final = markOf(known, plan)
    return {
      current,
      final,
      open: null,
      verdict: goal === null || !final ? null : verdictOf(goal, rules, final),
      credits
    }
  }

  const poolAt = poolAtEachValue(known, open, rules)
  const withAll = (value: Hundredths, lode = false) => markOf(poolAt(value, lode), plan)!
  const withAllLode = withAll(toHundredths(rules.lodeValue), true)
  return {
    current,
    final: null,
    open: { count: open.length, credits: creditsOf(open), withAll18: withAll(LOWEST_AVERAGE), withAllLode },
    verdict: goal === null ? null : verdictOf(goal, rules, { withAll, withAllLode }),
    credits
  }
}

/** The first of the three questions that stands between the student and an answer. */
export function openQuestion({ credits, open }: Forecast, plan: Plan) {
  if (credits.required === null && plan.planned.length === 0) return 'credits'
  if (plan.goal === null && open) return 'goal'
  return isThesisAnswered(plan) ? null : 'thesis'
}
