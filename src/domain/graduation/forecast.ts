import { type ExamScore, isInAverage } from '../exams/exam'
import type { Hundredths } from '../exams/statistics'
import { memoize } from '../memoize'
import { creditsOf } from '../planned/plannedExam'
import type { CourseRules } from './courseRules'
import { type DegreeCredits, degreeCreditsOf } from './degreeCredits'
import { toHundredths } from './exact'
import { type Mark, markOf } from './mark'
import type { Plan } from './plan'
import { addToPool, type Counted, EMPTY_POOL, poolAtEachValue } from './pool'
import { LOWEST_AVERAGE } from './search'
import { type Verdict, verdictOf } from './verdict'

export type RecordedExam = ExamScore & { id: string }

type OpenExams = { count: number; credits: number; onlyName?: string; withAll18: Mark; withAllLode: Mark }

export type Forecast = {
  /** It comes from the recorded exams alone, and is null while none of them counts. */
  current: Mark | null
  /** It is null while anything is open, or no exam counts. */
  final: Mark | null
  open: OpenExams | null
  /** It is null without a goal, or while no exam counts or is open. */
  verdict: Verdict | null
  credits: DegreeCredits
}

/** The record is pooled once, so the search for an average costs the same whatever its size. */
const poolOf = memoize((exams: readonly RecordedExam[]) =>
  memoize((rules: CourseRules) => {
    const lodeValue = toHundredths(rules.lodeValue)
    const counted: Counted[] = []
    for (const exam of exams) {
      if (!isInAverage(exam)) continue
      const { id, credits, grade, lode } = exam
      counted.push({ id, credits, lode, value: lode ? lodeValue : grade * 100 })
    }
    return addToPool(EMPTY_POOL, counted, rules)
  })
)

export const currentMark = (exams: readonly RecordedExam[], plan: Plan) =>
  markOf(poolOf(exams)(plan.rules), plan)

/** Returns every graduation figure, from facts alone: a grade that was tried on What if has no part in it. */
export function forecastOf(
  exams: readonly RecordedExam[],
  plan: Plan,
  requiredCredits: number | null
): Forecast {
  const { rules, goal } = plan
  const credits = degreeCreditsOf(exams, plan, requiredCredits)
  const current = currentMark(exams, plan)
  const listed = plan.planned.filter((exam) => exam.graded)
  const open = [...listed, ...credits.restExams.map((size) => ({ id: null, credits: size }))]
  if (open.length === 0) {
    const verdict = goal === null || !current ? null : verdictOf(goal, rules, current)
    return { current, final: current, open: null, verdict, credits }
  }

  const poolAt = poolAtEachValue(poolOf(exams)(rules), open, rules)
  const withAll = (value: Hundredths, lode = false) => markOf(poolAt(value, lode), plan)!
  const withAllLode = withAll(toHundredths(rules.lodeValue), true)
  const onlyName = open.length === 1 ? listed[0]?.name : undefined
  const isOneExam = onlyName !== undefined
  return {
    current,
    final: null,
    open: {
      count: open.length,
      credits: creditsOf(open),
      onlyName,
      withAll18: withAll(LOWEST_AVERAGE),
      withAllLode
    },
    verdict: goal === null ? null : verdictOf(goal, rules, { withAll, withAllLode, isOneExam }),
    credits
  }
}

/** Returns the first of the plan's questions that is unanswered. A thesis that counted for nothing would put most goals out of reach. */
export function openPlanQuestion({ goal, thesisPoints }: Plan) {
  if (goal === null) return 'goal'
  return thesisPoints === null ? 'thesis' : null
}

/** No screen shows a verdict or a final mark until this is null. */
export const openQuestion = (plan: Plan, requiredCredits: number | null) =>
  requiredCredits === null ? 'credits' : openPlanQuestion(plan)
