import { boolean, object, type ObjectSchema, string } from 'yup'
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
import { fitsLength, newInput, rule, text, wholeNumber } from './validation'

const requiredText = string().typeError('invalid').nonNullable('missing').defined('missing')

export const nameSchema = requiredText.test(
  rule<string>((name, context) => {
    if (!fitsLength(name, NAME_MAX_LENGTH)) return 'tooLong'
    if (name === '' || (newInput(name, context) && isBlank(name))) return 'missing'
  })
)

const dateSchema = requiredText.test(
  rule<string>((date, context) => {
    if (date === '') return 'missing'
    if (!isCalendarDay(date)) return 'invalid'
    if (date < EARLIEST_DAY) return 'outOfRange'
    if (date > (newInput(date, context)?.latestDay ?? date)) return 'future'
  })
)

export const creditsSchema = wholeNumber(CREDITS_RANGE).required('missing')

/** For the form, the import and loading. Rules between fields are tests, as `when` rebuilds a schema for each exam. */
export const examSchema: ObjectSchema<ExamDetails> = object({
  name: nameSchema,
  date: dateSchema,
  credits: creditsSchema,
  resultKind: requiredText.oneOf(RESULT_KINDS, 'invalid'),
  grade: wholeNumber(GRADE_RANGE)
    .nullable()
    .defined('invalid')
    .test(
      'kind',
      (grade, { parent, createError }) =>
        (grade !== null) === (parent.resultKind === 'grade') ||
        createError({ message: grade === null ? 'missing' : 'invalid' })
    ),
  lode: boolean()
    .typeError('invalid')
    .required('invalid')
    .test('thirty', 'needsThirty', (lode, { parent }) => !lode || parent.grade === GRADE_RANGE.max),
  courseYear: wholeNumber({ min: 1, max: COURSE_YEARS.length }).required('missing'),
  examType: requiredText.oneOf(EXAM_TYPES, 'invalid'),
  notes: text(NOTES_MAX_LENGTH).nullable().defined('invalid'),
  inAverage: boolean().typeError('invalid').nonNullable('invalid')
})

export const storedExamSchema: ObjectSchema<Exam> = examSchema.shape({
  id: string().defined(),
  createdAt: string().defined(),
  updatedAt: string().defined()
})
