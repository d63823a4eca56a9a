import { mixed, number, object, type ObjectSchema } from 'yup'
import { choice, type Range, wholeNumber } from '../validation'
import {
  type CourseRules,
  DECIMAL_PLACES,
  DROP_RANGES,
  DROP_UNITS,
  GOAL_RANGE,
  MEAN_KINDS,
  type PlanPoints,
  POINTS_RANGE,
  ROUNDINGS,
  RULE_RANGES,
  UNGRADED_RANGE
} from './plan'

const decimal = ({ min, max }: Range, places = DECIMAL_PLACES.usual) =>
  number()
    .typeError('invalid')
    .min(min, 'outOfRange')
    .max(max, 'outOfRange')
    .test('places', 'tooLong', (value) => !value || Number(value.toFixed(places)) === value)

/** Rules between fields report at `dropCount`, since leaving nothing out suits every unit and mean. */
export const rulesSchema: ObjectSchema<CourseRules> = object({
  mean: choice(MEAN_KINDS).required('missing'),
  lodeValue: decimal(RULE_RANGES.lodeValue).required('missing'),
  dropUnit: choice(DROP_UNITS).required('missing'),
  dropCount: wholeNumber(DROP_RANGES.credits)
    .required('missing')
    .test(
      'exams',
      'outOfRange',
      (count, { parent }) => parent.dropUnit === 'credits' || count <= DROP_RANGES.exams.max
    )
    .test(
      'weighted',
      'contradictory',
      (count, { parent }) => count === 0 || parent.dropUnit !== 'credits' || parent.mean !== 'arithmetic'
    ),
  multiplier: decimal(RULE_RANGES.multiplier, DECIMAL_PLACES.multiplier).nullable().defined('invalid'),
  offset: decimal(RULE_RANGES.offset).required('missing'),
  pointsPerLode: decimal(RULE_RANGES.pointsPerLode).required('missing'),
  lodePointsCap: decimal(RULE_RANGES.lodePointsCap).nullable().defined('invalid'),
  rounding: choice(ROUNDINGS).required('missing'),
  lodeThreshold: wholeNumber(RULE_RANGES.lodeThreshold).required('missing')
})

const goalMark = wholeNumber(GOAL_RANGE)

export const planPointsSchema: ObjectSchema<PlanPoints> = object({
  thesisPoints: decimal(POINTS_RANGE).nullable().defined('invalid'),
  bonusPoints: decimal(POINTS_RANGE).required('missing'),
  ungradedTotal: wholeNumber(UNGRADED_RANGE).nullable().defined('invalid'),
  goal: mixed<number | 'lode'>()
    .nullable()
    .defined('invalid')
    .test(
      'mark',
      'outOfRange',
      (goal) => goal === null || goal === 'lode' || goalMark.isValidSync(goal, { strict: true })
    )
})
