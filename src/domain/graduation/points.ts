import { spellsLodeOf } from '../exams/lode'
import { readWholeNumber } from '../text'
import { validate } from '../validation'
import { readDecimal } from './decimals'
import { GOAL_RANGE, type PlanPoints } from './plan'
import { planPointsSchema } from './planSchema'

const READERS: Record<keyof PlanPoints, (text: string) => unknown> = {
  goal: (text) => (spellsLodeOf(GOAL_RANGE.max, text) ? 'lode' : readWholeNumber(text)),
  thesisPoints: readDecimal,
  bonusPoints: (text) => readDecimal(text) ?? 0,
  ungradedTotal: readWholeNumber
}

/** Returns undefined for text that is not valid. An empty field means no bonus, or no answer. */
export const readPoints = (field: keyof PlanPoints, text: string) =>
  validate(planPointsSchema.pick([field]), { [field]: READERS[field](text) }).value?.[field]
