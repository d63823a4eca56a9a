import { mixed, ValidationError } from 'yup'
import type { Problem, Problems, Rules, Unchecked } from './rules'

export type Verdict<Value> =
  { value: Value; problems?: undefined } | { value?: undefined; problems: Problems<Value> }

/**
 * Builds the yup schema of a table of rules, and returns the function that applies it.
 * It is strict, since yup's casts read `1e1` as 10, and flat, since a nested schema per field is several times slower.
 */
export function schemaOf<Value extends object>(rules: Rules<Value>) {
  const fields = Object.keys(rules) as (keyof Value & string)[]
  const schema = mixed<Unchecked<Value>>()
    .required()
    .test('rules', (candidate, { createError }) => {
      const errors: ValidationError[] = []
      for (const path of fields) {
        const problem = rules[path](candidate)
        if (problem) errors.push(createError({ path, message: problem }))
      }
      return errors.length === 0 || new ValidationError(errors, candidate, undefined, undefined, true)
    })

  return (candidate: Unchecked<Value>): Verdict<Value> => {
    try {
      const options = { strict: true, abortEarly: false, disableStackTrace: true }
      return { value: schema.validateSync(candidate, options) as Value }
    } catch (error) {
      if (!ValidationError.isError(error)) throw error
      const problems: Problems<Value> = {}
      for (const { path, message } of error.inner) problems[path as keyof Value] = message as Problem
      return { problems }
    }
  }
}
