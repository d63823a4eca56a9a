import { type ExamScore, isInAverage } from '../exams/exam'
import type { Hundredths } from '../exams/statistics'
import { toHundredths } from './exact'
import { type Mark, markOf, reachesGoal } from './mark'
import type { CourseRules, Plan, PlannedExam } from './plan'
import { creditsOf } from './plannedExams'
import { addToPool, type Counted, EMPTY_POOL } from './pool'
import { HIGHEST_AVERAGE, leastAverage, LOWEST_AVERAGE } from './search'

export type RecordedExam = ExamScore & { id: string }

/** Where no average reaches the goal, `average` is null and `mark` is what 30 in all gives. */
export type Needed = { average: Hundredths | null; mark: Mark }

export type Forecast = {
  /** From the recorded exams alone. Null while none of them counts. */
  current: Mark | null
  /** With the planned exams. Null while one of them is open, or no exam counts. */
  final: Mark | null
  /** The graded planned exams without an expected grade. Null if there are none. */
  open: { count: number; credits: number; withAll18: Mark; withAllLode: Mark } | null
  /** Null without a goal or an open exam. */
  needed: Needed | null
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
export function forecastOf(exams: readonly RecordedExam[], plan: Plan): Forecast {
  const { rules, goal } = plan
  const graded = plan.planned.filter((exam) => exam.graded)
  const recorded = addToPool(EMPTY_POOL, countedOf(exams, rules), rules)
  const known = addToPool(recorded, countedOf(graded, rules), rules)
  const current = markOf(recorded, plan)

  const open = graded.filter((exam) => exam.grade === null)
  if (open.length === 0) return { current, final: markOf(known, plan), open: null, needed: null }

  function withAll(value: Hundredths, lode = false) {
    const assumed = open.map(({ id, credits }) => ({ id, credits, lode, value }))
    return markOf(addToPool(known, assumed, rules), plan)!
  }

  function neededFor(target: number | 'lode'): Needed {
    const average = leastAverage((value) => reachesGoal(withAll(value), target))
    return { average, mark: withAll(average ?? HIGHEST_AVERAGE) }
  }

  return {
    current,
    final: null,
    open: {
      count: open.length,
      credits: creditsOf(open),
      withAll18: withAll(LOWEST_AVERAGE),
      withAllLode: withAll(toHundredths(rules.lodeValue), true)
    },
    needed: goal === null ? null : neededFor(goal)
  }
}
