import { readDecimal, readWholeNumber } from '../text'
import { validate } from '../validation'
import { type CourseRules, rulesSchema } from './courseRules'

type Chosen = 'mean' | 'dropUnit' | 'rounding'

export type TypedRule = Exclude<keyof CourseRules, Chosen>

export type RulesDraft = Pick<CourseRules, Chosen> & Record<TypedRule, string>

export const rulesDraftOf = (rules: CourseRules, textOf: (value: number | null) => string): RulesDraft => ({
  mean: rules.mean,
  lodeValue: textOf(rules.lodeValue),
  dropCount: textOf(rules.dropCount),
  dropUnit: rules.dropUnit,
  pointsPerLode: textOf(rules.pointsPerLode),
  lodePointsCap: textOf(rules.lodePointsCap),
  multiplier: textOf(rules.multiplier),
  offset: textOf(rules.offset),
  rounding: rules.rounding,
  lodeThreshold: textOf(rules.lodeThreshold)
})

/** An empty field means "none" wherever a rule can be absent. */
export const validateRules = (draft: RulesDraft) =>
  validate(rulesSchema, {
    ...draft,
    lodeValue: readDecimal(draft.lodeValue),
    dropCount: readWholeNumber(draft.dropCount) ?? 0,
    pointsPerLode: readDecimal(draft.pointsPerLode) ?? 0,
    lodePointsCap: readDecimal(draft.lodePointsCap),
    multiplier: readDecimal(draft.multiplier),
    offset: readDecimal(draft.offset) ?? 0,
    lodeThreshold: readWholeNumber(draft.lodeThreshold)
  })
