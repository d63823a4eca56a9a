import type { AnyObject, ObjectSchema, Schema } from 'yup'
import {
  type ErrorCode,
  errorsIn,
  type FieldErrors,
  type InputContext,
  STRICT,
  type Validated
} from './validation'

type Verdicts = Map<unknown, ErrorCode | null>

/** Validates thousands of exams. Most of their values repeat, so yup is asked about each one only once. */
export function batchValidator<Value extends AnyObject>(schema: ObjectSchema<Value>, context?: InputContext) {
  const options = { ...STRICT, context }
  const fields = Object.entries(schema.fields).map(([field, rules]) => ({
    field,
    dependsOn: (rules as Schema).meta()?.dependsOn as string | undefined,
    known: new Map<unknown, Verdicts>()
  }))

  function errorOf(field: string, candidate: AnyObject) {
    try {
      schema.validateSyncAt(field, candidate, options)
      return null
    } catch (error) {
      return errorsIn<AnyObject>(error)[field] ?? null
    }
  }

  return (candidate: AnyObject): Validated<Value> => {
    let errors: FieldErrors<Value> | undefined
    for (const { field, dependsOn, known } of fields) {
      const other = dependsOn && candidate[dependsOn]
      let verdicts = known.get(other)
      if (!verdicts) known.set(other, (verdicts = new Map()))
      let code = verdicts.get(candidate[field])
      if (code === undefined) verdicts.set(candidate[field], (code = errorOf(field, candidate)))
      if (code) errors = { ...errors, [field]: code } as FieldErrors<Value>
    }
    return errors ? { errors } : { value: candidate as Value }
  }
}
