import { object, type ObjectSchema, string } from 'yup'
import { isBlank } from '../text'
import { choice, dependingOn, flag, inputRule, pastDay, shortList, text, wholeNumber } from '../validation'
import { type Attempt, MAX_ATTEMPTS, PART_NAME_MAX_LENGTH, STORED_OUTCOMES } from './attempt'
import {
  type Course,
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

export const nameSchema = text(NAME_MAX_LENGTH)
  .required('missing')
  .test(inputRule<string>('missing', (name) => !isBlank(name)))

export const creditsSchema = wholeNumber(CREDITS_RANGE).required('missing')

export const lodeSchema = dependingOn('grade', flag, (lode, grade) =>
  grade === GRADE_RANGE.max ? lode : lode.oneOf([false], 'needsThirty')
)

export const optionalGrade = wholeNumber(GRADE_RANGE).nullable().defined('invalid')

const optionalFlag = flag.optional()

export const attemptSchema: ObjectSchema<Attempt> = object({
  date: pastDay,
  dateUnknown: optionalFlag,
  grade: optionalGrade,
  lode: optionalFlag,
  outcome: choice(STORED_OUTCOMES),
  part: text(PART_NAME_MAX_LENGTH)
}).defined()

export const attemptsSchema = shortList(attemptSchema, MAX_ATTEMPTS)

export const courseSchema: ObjectSchema<Course> = object({
  name: nameSchema,
  credits: creditsSchema,
  resultKind: choice(RESULT_KINDS).required('missing'),
  courseYear: wholeNumber({ min: 1, max: COURSE_YEARS.length }).required('missing'),
  examType: choice(EXAM_TYPES).required('missing'),
  notes: text(NOTES_MAX_LENGTH).nullable().defined('invalid'),
  inAverage: optionalFlag,
  replacesUngraded: optionalFlag
})

/** The form, the import and loading all use this. A rule between fields must use `dependingOn`, which `batchValidator` follows. */
export const examSchema: ObjectSchema<ExamDetails> = courseSchema.shape({
  date: pastDay,
  dateUnknown: optionalFlag,
  grade: dependingOn('resultKind', optionalGrade, (grade, kind) =>
    kind === 'grade' ? grade.required('missing') : grade.oneOf([null], 'invalid')
  ),
  lode: lodeSchema
})

export const storedExamSchema: ObjectSchema<Exam> = examSchema.shape({
  id: string().defined(),
  createdAt: string().defined(),
  updatedAt: string().defined(),
  attempts: attemptsSchema,
  importedAs: text(NAME_MAX_LENGTH)
})
