import { number, type Schema, string, type TestConfig, type TestContext, ValidationError } from 'yup'
import { type CalendarDay, latestDayFrom } from './calendarDay'

/** Each rule's yup message is one of these, so that a screen can word it. */
export type ErrorCode =
  'missing' | 'invalid' | 'outOfRange' | 'tooLong' | 'future' | 'needsThirty' | 'contradictory'

export type FieldErrors<Value> = Partial<Record<keyof Value, ErrorCode>>

export type Validated<Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: FieldErrors<Value> }

export type Range = { min: number; max: number }

/** Marks a value as new input. `saved` is what a form is editing. */
export type InputContext = { latestDay: CalendarDay; currentYear: number; saved?: Record<string, unknown> }

export const inputContext = (now: Date, saved?: InputContext['saved']): InputContext => ({
  latestDay: latestDayFrom(now),
  currentYear: now.getFullYear(),
  saved
})

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

/** A field that must be there, with all its rules in one yup test: each test costs time on every exam that is loaded or imported. */
export const required = <Value>(
  schema: Schema<Value | undefined>,
  errorOf: (value: Value, context: TestContext) => ErrorCode | undefined
) =>
  schema.test((value, context) => {
    const message = value === undefined ? 'missing' : errorOf(value, context)
    return !message || context.createError({ message })
  }) as Schema<Value>

/** Set for new input only: what is stored already passes, on loading and in a form that leaves it alone. */
export function newInput(value: unknown, { path, options }: TestContext) {
  const input = options.context as InputContext | undefined
  return input?.saved?.[path] === value ? undefined : input
}

export const inputRule = <Value>(
  code: ErrorCode,
  holds: (value: Value, input: InputContext) => boolean
): TestConfig<Value | null | undefined> => ({
  name: `input-${code}`,
  message: code,
  skipAbsent: true,
  test(value, context) {
    const input = newInput(value, context)
    return !input || holds(value as Value, input)
  }
})

/** An emoji is one character to a student, and two to yup's `max`. */
export const fitsLength = (value: string, max: number) =>
  value.length <= max || (value.length <= 2 * max && [...value].length <= max)

export function wholeNumberError(value: number, { min, max }: Range): ErrorCode | undefined {
  if (!Number.isInteger(value)) return 'invalid'
  if (value < min || value > max) return 'outOfRange'
}

export const wholeNumber = (range: Range) =>
  number()
    .typeError('invalid')
    .test((value, { createError }) => {
      const message = typeof value === 'number' && wholeNumberError(value, range)
      return !message || createError({ message })
    })

export const text = (maxLength = Infinity) =>
  string()
    .typeError('invalid')
    .test('maxLength', 'tooLong', (value) => !value || fitsLength(value, maxLength))

export const choice = <Choice extends string>(choices: readonly Choice[]) =>
  string<Choice>().typeError('invalid').oneOf(choices, 'invalid')

/** Gives the value, or each bad field's first error. Strict, since yup's casts read `1e1` as 10. */
export function validate<Value>(
  schema: Schema<Value>,
  candidate: unknown,
  context?: InputContext
): Validated<Value> {
  try {
    return {
      value: schema.validateSync(candidate, {
        strict: true,
        abortEarly: false,
        disableStackTrace: true,
        context
      })
    }
  } catch (error) {
    if (!ValidationError.isError(error)) throw error
    const errors: FieldErrors<Value> = {}
    for (const { path, message } of error.inner) errors[path as keyof Value] ??= message as ErrorCode
    return { errors }
  }
}
