import { boolean, number, object, type ObjectSchema, string } from 'yup'
import { EARLIEST_DAY, isCalendarDay } from './calendarDay'
import {
  COURSE_YEARS,
  CREDITS_RANGE,
  type Exam,
  EXAM_TYPES,
  type ExamDetails,
  GRADE_RANGE,
  NAME_MAX_LENGTH,
  NOTES_MAX_LENGTH,
  RESULT_KINDS
} from './exam'
import { isBlank } from './text'
import { fitsLength, newInput, required, wholeNumberError } from './validation'

const COURSE_YEAR_RANGE = { min: 1, max: COURSE_YEARS.length }

const anyText = <Text extends string>() => string<Text>().typeError('invalid').nonNullable('missing')
const anyNumber = number().typeError('invalid').nonNullable('missing')
const anyFlag = boolean().typeError('invalid').nonNullable('invalid')

const oneOf = <Choice extends string>(choices: readonly Choice[]) =>
  required(anyText<Choice>(), (value) => (choices.includes(value) ? undefined : 'invalid'))

export const nameSchema = required(anyText<string>(), (name, context) => {
  if (!fitsLength(name, NAME_MAX_LENGTH)) return 'tooLong'
  if (name === '' || (newInput(name, context) && isBlank(name))) return 'missing'
})

export const creditsSchema = required(anyNumber, (credits) => wholeNumberError(credits, CREDITS_RANGE))

/** For the form, the import and loading. Rules between fields are tests, as `when` rebuilds a schema for each exam. */
export const examSchema: ObjectSchema<ExamDetails> = object({
  name: nameSchema,
  date: required(anyText<string>(), (date, context) => {
    if (date === '') return 'missing'
    if (!isCalendarDay(date)) return 'invalid'
    if (date < EARLIEST_DAY) return 'outOfRange'
    if (date > (newInput(date, context)?.latestDay ?? date)) return 'future'
  }),
  credits: creditsSchema,
  resultKind: oneOf(RESULT_KINDS),
  grade: required(anyNumber.nullable(), (grade, { parent }) => {
    if (parent.resultKind !== 'grade') return grade === null ? undefined : 'invalid'
    return grade === null ? 'missing' : wholeNumberError(grade, GRADE_RANGE)
  }),
  lode: required(anyFlag, (lode, { parent }) =>
    lode && parent.grade !== GRADE_RANGE.max ? 'needsThirty' : undefined
  ),
  courseYear: required(anyNumber, (year) => wholeNumberError(year, COURSE_YEAR_RANGE)),
  examType: oneOf(EXAM_TYPES),
  notes: required(anyText<string>().nullable(), (notes) =>
    notes && !fitsLength(notes, NOTES_MAX_LENGTH) ? 'tooLong' : undefined
  ),
  inAverage: anyFlag
})

export const storedExamSchema: ObjectSchema<Exam> = examSchema.shape({
  id: string().defined(),
  createdAt: string().defined(),
  updatedAt: string().defined()
})
