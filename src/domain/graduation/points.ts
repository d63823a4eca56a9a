import { spellsLodeOf } from '../exams/exam'
import { readDecimal, readWholeNumber } from '../text'
import { validate } from '../validation'
import { GOAL_RANGE, type PlanPoints, planPointsSchema } from './plan'

const READERS: Record<keyof PlanPoints, (text: string) => unknown> = {
  goal: (text) => (spellsLodeOf(GOAL_RANGE.max, text) ? 'lode' : readWholeNumber(text)),
  thesisPoints: readDecimal,
  bonusPoints: (text) => readDecimal(text) ?? 0,
  ungradedTotal: readWholeNumber
}

/** Returns undefined for text that is not valid. An empty field means no bonus, or no answer. */
export const readPoints = (field: keyof PlanPoints, text: string) =>
  validate(planPointsSchema.pick([field]), { [field]: READERS[field](text) }).value?.[field]
