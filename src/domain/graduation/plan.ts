import { type InferType, mixed, object } from 'yup'
import type { Deadline } from '../deadlines/deadline'
import { type Finish, MARK_RANGE } from '../degrees/finish'
import type { PlannedExam } from '../planned/plannedExam'
import { wholeNumber } from '../validation'
import { type CourseRules, decimal, ownRules, STANDARD_RULES } from './courseRules'

export const GOAL_RANGE = MARK_RANGE
export const POINTS_RANGE = { min: 0, max: 15 }
export const UNGRADED_RANGE = { min: 0, max: 400 }

export type Goal = number | 'lode'

const goalMark = wholeNumber(GOAL_RANGE)

export const planPointsSchema = object({
  /** It is null until the student has answered, and 0 is an answer. */
  thesisPoints: decimal(POINTS_RANGE).nullable().defined('invalid'),
  bonusPoints: decimal(POINTS_RANGE).required('missing'),
  /** These are the whole degree's credits for the thesis, internships and idoneità. It is null until answered. */
  ungradedTotal: wholeNumber(UNGRADED_RANGE).nullable().defined('invalid'),
  goal: mixed<Goal>()
    .nullable()
    .defined('invalid')
    .test(
      'mark',
      'outOfRange',
      (goal) => goal === null || goal === 'lode' || goalMark.isValidSync(goal, { strict: true })
    )
})

export type PlanPoints = InferType<typeof planPointsSchema>

export type Plan = PlanPoints & {
  rules: CourseRules
  planned: readonly PlannedExam[]
  deadlines: readonly Deadline[]
  finished: Finish | null
  groupsByYear?: boolean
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

const LEADING_STATS = {
  weighted: { mean: 'weightedMean', base: 'weightedBase' },
  arithmetic: { mean: 'arithmeticMean', base: 'arithmeticBase' }
} as const

export const leadingStats = (plan: Plan) => LEADING_STATS[plan.rules.mean]

export const hasOwnRules = (plan: Plan) =>
  ownRules(plan.rules).some((rule) => rule !== 'mean' && rule !== 'lodeThreshold')

export const isUntouched = (plan: Plan) =>
  ownRules(plan.rules).length === 0 &&
  [plan.goal, plan.thesisPoints, plan.ungradedTotal].every((answer) => answer === null) &&
  plan.bonusPoints === 0 &&
  plan.planned.length === 0

export const isPlanEmpty = (plan: Plan) =>
  isUntouched(plan) && plan.deadlines.length === 0 && plan.finished === null
