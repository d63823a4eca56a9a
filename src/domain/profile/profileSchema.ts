import { object, type ObjectSchema } from 'yup'
import { choice, fitsLength, inputRule, text, wholeNumber } from '../validation'
import {
  DEGREE_TYPES,
  EARLIEST_ENROLMENT_YEAR,
  GENDERS,
  PROFILE_TEXT_MAX_LENGTH,
  type ProfileDetails,
  REQUIRED_CREDITS_RANGE,
  STUDENT_ID_MAX_LENGTH
} from './profile'

const freeText = text()
  .nullable()
  .defined()
  .test(inputRule<string>('tooLong', (value) => fitsLength(value, PROFILE_TEXT_MAX_LENGTH)))

export const profileSchema: ObjectSchema<ProfileDetails> = object({
  firstName: freeText,
  surname: freeText,
  gender: choice(GENDERS).nullable().defined(),
  studentId: text(STUDENT_ID_MAX_LENGTH).nullable().defined(),
  university: freeText,
  faculty: freeText,
  enrolmentYear: wholeNumber({ min: EARLIEST_ENROLMENT_YEAR, max: Infinity })
    .nullable()
    .defined()
    .test(inputRule<number>('future', (year, { currentYear }) => year <= currentYear)),
  degreeType: choice(DEGREE_TYPES).nullable().defined(),
  requiredCredits: wholeNumber(REQUIRED_CREDITS_RANGE).nullable().defined()
})
