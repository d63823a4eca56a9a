import { spellsLodeOf } from '../exams/lode'
import { readWholeNumber } from '../text'
import { validate } from '../validation'
import { readDecimal } from './decimals'
import { type PlanPoints } from './plan'
import { planPointsSchema } from './planSchema'

const readGoal = (text: string) => (spellsLodeOf(110, text) ? 'lode' : readWholeNumber(text))

/** Undefined for text that is not valid. An empty field means no goal, or no points. */
export function readPoints(field: keyof PlanPoints, text: string) {
  const value = field === 'goal' ? readGoal(text) : (readDecimal(text) ?? 0)
  return validate(planPointsSchema.pick([field]), { [field]: value }).value?.[field]
}
