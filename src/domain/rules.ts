export type Problem =
  'missing' | 'invalid' | 'outOfRange' | 'tooLong' | 'future' | 'needsThirty' | 'contradictory'

/** A value with the right keys whose contents have not been checked yet. */
export type Unchecked<Value> = { [Field in keyof Value]?: unknown }

export type Rule<Value> = (candidate: Unchecked<Value>) => Problem | null
export type Rules<Value> = Record<keyof Value, Rule<Value>>
export type Problems<Value> = Partial<Record<keyof Value, Problem>>

export type Range = { min: number; max: number }

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

export function checkWholeNumber(value: unknown, { min, max }: Range): Problem | null {
  if (value === null) return 'missing'
  if (typeof value !== 'number' || !Number.isInteger(value)) return 'invalid'
  return value < min || value > max ? 'outOfRange' : null
}

export function checkText(value: unknown, maxLength = Infinity): Problem | null {
  if (value === null) return 'missing'
  if (typeof value !== 'string') return 'invalid'
  // An emoji is one character to a student, and two to `length`.
  const fits = value.length <= maxLength || (value.length <= 2 * maxLength && [...value].length <= maxLength)
  return fits ? null : 'tooLong'
}

export function checkChoice(value: unknown, choices: readonly unknown[]): Problem | null {
  if (value === null) return 'missing'
  return choices.includes(value) ? null : 'invalid'
}

export const optional = (problem: Problem | null) => (problem === 'missing' ? null : problem)
