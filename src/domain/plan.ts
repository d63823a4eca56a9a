export const MAX_PLANNED = 200

/** How a course turns its exams into a starting mark. */
export type CourseRules = {
  mean: 'weighted' | 'arithmetic'
  lodeValue: number
  dropUnit: 'exams' | 'credits'
  dropCount: number
  /** Null stands for 110/30. */
  multiplier: number | null
  offset: number
  pointsPerLode: number
  lodePointsCap: number | null
  rounding: 'none' | 'nearest' | 'up'
  lodeThreshold: number
}

/** An exam still to take. `grade` is the expected one, if any. */
export type PlannedExam = {
  id: string
  name: string
  credits: number
  graded: boolean
  grade: number | null
  lode: boolean
}

export type Plan = {
  rules: CourseRules
  thesisPoints: number
  bonusPoints: number
  goal: number | 'lode' | null
  planned: readonly PlannedExam[]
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
  thesisPoints: 0,
  bonusPoints: 0,
  goal: null,
  planned: []
}
