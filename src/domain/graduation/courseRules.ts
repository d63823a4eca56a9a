import { type InferType, number, object } from 'yup'
import { choice, type Range, wholeNumber } from '../validation'

export const MEAN_KINDS = ['weighted', 'arithmetic'] as const
export const DROP_UNITS = ['exams', 'credits'] as const
export const ROUNDINGS = ['none', 'nearest', 'up'] as const

export const DECIMAL_PLACES = { usual: 2, multiplier: 4 }
export const DROP_RANGES = { exams: { min: 0, max: 10 }, credits: { min: 0, max: 60 } }
export const RULE_RANGES = {
  lodeValue: { min: 30, max: 33 },
  multiplier: { min: 1, max: 5 },
  offset: { min: -20, max: 40 },
  pointsPerLode: { min: 0, max: 2 },
  lodePointsCap: { min: 0, max: 10 },
  lodeThreshold: { min: 110, max: 120 }
}

export const decimal = ({ min, max }: Range, places = DECIMAL_PLACES.usual) =>
  number()
    .typeError('invalid')
    .min(min, 'outOfRange')
    .max(max, 'outOfRange')
    .test('places', 'tooLong', (value) => !value || Number(value.toFixed(places)) === value)

/** Rules between fields report at `dropCount`, since leaving nothing out suits every unit and mean. */
export const rulesSchema = object({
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
  /** Null stands for 110/30. */
  multiplier: decimal(RULE_RANGES.multiplier, DECIMAL_PLACES.multiplier).nullable().defined('invalid'),
  offset: decimal(RULE_RANGES.offset).required('missing'),
  pointsPerLode: decimal(RULE_RANGES.pointsPerLode).required('missing'),
  lodePointsCap: decimal(RULE_RANGES.lodePointsCap).nullable().defined('invalid'),
  rounding: choice(ROUNDINGS).required('missing'),
  lodeThreshold: wholeNumber(RULE_RANGES.lodeThreshold).required('missing')
})

export type CourseRules = InferType<typeof rulesSchema>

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

/** Returns the rules in which a course departs from the standard ones. A unit says nothing while no grade is dropped. */
export const ownRules = (rules: CourseRules) =>
  (Object.keys(STANDARD_RULES) as (keyof CourseRules)[]).filter(
    (rule) => rule !== 'dropUnit' && rules[rule] !== STANDARD_RULES[rule]
  )

/** Where a weighted mean drops whole exams, a higher grade can give a lower mark, as another exam is then dropped. */
export const dropsWholeExams = ({ mean, dropUnit, dropCount }: CourseRules) =>
  mean === 'weighted' && dropUnit === 'exams' && dropCount > 0

export const countsExams = (rules: CourseRules) =>
  rules.mean === 'arithmetic' || dropsWholeExams(rules) || rules.pointsPerLode > 0
