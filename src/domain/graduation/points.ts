import { GOAL_RANGE, type PlanPoints } from '../plan'
import { planPointsSchema } from '../planSchema'
import { readWholeNumber } from '../text'
import { validate } from '../validation'
import { readDecimal } from './decimals'

export const LODE_GOAL_TEXT = `${GOAL_RANGE.max}L`

const readGoal = (text: string) =>
  /^110 ?(?:e |con )?l(?:ode)?$/i.test(text.trim()) ? 'lode' : readWholeNumber(text)

/** What was typed for the goal, the thesis or the bonus. An empty field means no goal, or no points. */
export function readPoints(field: keyof PlanPoints, text: string) {
  const value = field === 'goal' ? readGoal(text) : (readDecimal(text) ?? 0)
  return validate(planPointsSchema.pick([field]), { [field]: value })
}
