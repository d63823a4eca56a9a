import { boolean, mixed, number, type Schema, string, type TestConfig, ValidationError } from 'yup'
import { type CalendarDay, dayAfter, dayOf, EARLIEST_DAY, isCalendarDay, LAST_DAY } from './calendarDay'

/** Each rule's yup message is one of these, so that a screen can word it. */
export type ErrorCode =
  'missing' | 'invalid' | 'outOfRange' | 'tooLong' | 'future' | 'needsThirty' | 'contradictory'

export type FieldErrors<Value> = Partial<Record<keyof Value, ErrorCode>>

export type Validated<Value, Fields = Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: FieldErrors<Fields> }

export type Range = { min: number; max: number }

/** Marks a value as new input. `saved` is what a form is editing. */
export type InputContext = { latestDay: CalendarDay; currentYear: number; saved?: Record<string, unknown> }

export const inputContext = (now: Date, saved?: InputContext['saved']): InputContext => ({
  latestDay: dayAfter(dayOf(now)),
  currentYear: now.getFullYear(),
  saved
})

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

/** The rule holds for new input only: what is stored already passes, on loading and in a form that leaves it alone. */
export const inputRule = <Value>(
  code: ErrorCode,
  holds: (value: Value, input: InputContext) => boolean
): TestConfig<Value | null | undefined> => ({
  name: `input-${code}`,
  message: code,
  test(value, { path, options }) {
    const input = options.context as InputContext | undefined
    return (
      !input || value === null || value === undefined || input.saved?.[path] === value || holds(value, input)
    )
  }
})

/** Makes a field's rules follow the value of another field, and notes which one for `batchValidator`. */
export const dependingOn = <Rules extends Schema>(
  field: string,
  rules: Rules,
  refine: (rules: Rules, value: unknown) => Schema
) => rules.when(field, ([value], base) => refine(base, value)).meta({ dependsOn: field })

/** An emoji is one character to a student, and two to yup's `max`. */
export const fitsLength = (value: string, max: number) =>
  value.length <= max || (value.length <= 2 * max && [...value].length <= max)

export const wholeNumber = ({ min, max }: Range) =>
  number().typeError('invalid').integer('invalid').min(min, 'outOfRange').max(max, 'outOfRange')

export const text = (maxLength = Infinity) =>
  string()
    .typeError('invalid')
    .test('maxLength', 'tooLong', (value) => !value || fitsLength(value, maxLength))

export const choice = <Choice extends string>(choices: readonly Choice[]) =>
  string<Choice>().typeError('invalid').oneOf(choices, 'invalid')

export const flag = boolean().typeError('invalid').required('invalid')

const day = string()
  .typeError('invalid')
  .test('day', 'invalid', (date) => !date || isCalendarDay(date))
  .test('earliest', 'outOfRange', (date) => !date || date >= EARLIEST_DAY)

export const pastDay = day
  .required('missing')
  .test(inputRule<string>('future', (date, { latestDay }) => date <= latestDay))

export const anyDay = day.min(1, 'missing').test('last', 'outOfRange', (date) => !date || date <= LAST_DAY)

/** Validation is strict, since yup's casts read `1e1` as 10. */
export const STRICT = { strict: true, abortEarly: false, disableStackTrace: true }

export function errorsIn<Value>(thrown: unknown) {
  if (!ValidationError.isError(thrown)) throw thrown
  const errors: FieldErrors<Value> = {}
  for (const { path, message } of thrown.inner) errors[path as keyof Value] ??= message as ErrorCode
  return errors
}

export function validate<Value>(
  schema: Schema<Value>,
  candidate: unknown,
  context?: InputContext
): Validated<Value> {
  try {
    return { value: schema.validateSync(candidate, { ...STRICT, context }) }
  } catch (error) {
    return { errors: errorsIn(error) }
  }
}

/** The items are counted first, since yup's own lists check every item of one that is too long. */
export const shortList = <Item>(schema: Schema<Item>, max: number) =>
  mixed<readonly Item[]>().test(
    'items',
    'invalid',
    (list = []) =>
      Array.isArray(list) && list.length <= max && list.every((item) => validate(schema, item).value)
  )
