import { withItem } from '../changes'
import type { Deadline } from '../deadlines/deadline'
import { type Finish, MARK_RANGE } from '../degrees/finish'
import type { PlannedExam } from '../planned/plannedExam'

export const MEAN_KINDS = ['weighted', 'arithmetic'] as const
export const DROP_UNITS = ['exams', 'credits'] as const
export const ROUNDINGS = ['none', 'nearest', 'up'] as const

export const DECIMAL_PLACES = { usual: 2, multiplier: 4 }
export const GOAL_RANGE = MARK_RANGE
export const POINTS_RANGE = { min: 0, max: 15 }
export const UNGRADED_RANGE = { min: 0, max: 400 }
export const DROP_RANGES = { exams: { min: 0, max: 10 }, credits: { min: 0, max: 60 } }
export const RULE_RANGES = {
  lodeValue: { min: 30, max: 33 },
  multiplier: { min: 1, max: 5 },
  offset: { min: -20, max: 40 },
  pointsPerLode: { min: 0, max: 2 },
  lodePointsCap: { min: 0, max: 10 },
  lodeThreshold: { min: 110, max: 120 }
}

export type MeanKind = (typeof MEAN_KINDS)[number]

export type CourseRules = {
  mean: MeanKind
  lodeValue: number
  dropUnit: (typeof DROP_UNITS)[number]
  dropCount: number
  /** Null stands for 110/30. */
  multiplier: number | null
  offset: number
  pointsPerLode: number
  lodePointsCap: number | null
  rounding: (typeof ROUNDINGS)[number]
  lodeThreshold: number
}

export type Goal = number | 'lode'

export type PlanPoints = {
  /** It is null until the student has answered, and 0 is an answer. */
  thesisPoints: number | null
  bonusPoints: number
  goal: Goal | null
  /** These are the whole degree's credits for the thesis, internships and idoneità. It is null until answered. */
  ungradedTotal: number | null
}

export type Plan = PlanPoints & {
  rules: CourseRules
  planned: readonly PlannedExam[]
  deadlines: readonly Deadline[]
  finished: Finish | null
  /** Tells whether the list of passed exams is grouped by course year. It is absent until the student has chosen. */
  groupsByYear?: boolean
}

export const STANDARD_RULES: CourseRules = {
  mean: 'weighted',
  lodeValue: 30,
  dropUnit: 'exams',
  dropCount: 0,
  multiplier: null,
  offset: 0,
  pointsPerLode: 0,
  lodePointsCap: null,
  rounding: 'none',
  lodeThreshold: 111
}

export const EMPTY_PLAN: Plan = {
  rules: STANDARD_RULES,
  thesisPoints: null,
  bonusPoints: 0,
  goal: null,
  ungradedTotal: null,
  planned: [],
  deadlines: [],
  finished: null
}

/** These are the statistics that lead on Home, in previews and in toasts, for each mean that a course may use. */
const LEADING_STATS = {
  weighted: { mean: 'weightedMean', base: 'weightedBase' },
  arithmetic: { mean: 'arithmeticMean', base: 'arithmeticBase' }
} as const

export const leadingStats = (plan: Plan) => LEADING_STATS[plan.rules.mean]

/** Returns the rules in which a course departs from the standard ones. A unit says nothing while no grade is dropped. */
export const ownRules = (rules: CourseRules) =>
  (Object.keys(STANDARD_RULES) as (keyof CourseRules)[]).filter(
    (rule) => rule !== 'dropUnit' && rules[rule] !== STANDARD_RULES[rule]
  )

export const hasOwnRules = (plan: Plan) =>
  ownRules(plan.rules).some((rule) => rule !== 'mean' && rule !== 'lodeThreshold')

export const isUntouched = (plan: Plan) =>
  ownRules(plan.rules).length === 0 &&
  [plan.goal, plan.thesisPoints, plan.ungradedTotal].every((answer) => answer === null) &&
  plan.bonusPoints === 0 &&
  plan.planned.length === 0

export const isPlanEmpty = (plan: Plan) =>
  isUntouched(plan) && plan.deadlines.length === 0 && plan.finished === null

/** Where a weighted mean drops whole exams, a higher grade can give a lower mark, as another exam is then dropped. */
export const dropsWholeExams = ({ mean, dropUnit, dropCount }: CourseRules) =>
  mean === 'weighted' && dropUnit === 'exams' && dropCount > 0

export const countsExams = (rules: CourseRules) =>
  rules.mean === 'arithmetic' || dropsWholeExams(rules) || rules.pointsPerLode > 0

export const withoutPlanned = (plan: Plan, id: string): Plan => ({
  ...plan,
  planned: plan.planned.filter((exam) => exam.id !== id)
})

/** Replaces the exam with the same id, or else adds it last. */
export const withPlanned = (plan: Plan, exam: PlannedExam): Plan => ({
  ...plan,
  planned: withItem(plan.planned, exam)
})
