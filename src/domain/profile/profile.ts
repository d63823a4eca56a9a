import { type InferType, object } from 'yup'
import { choice, fitsLength, inputRule, text, wholeNumber } from '../validation'

export const GENDERS = ['female', 'male', 'other', 'undisclosed'] as const
export const DEGREE_TYPES = ['bachelor', 'master', 'singleCycle', 'other'] as const

export const STUDENT_ID_MAX_LENGTH = 20
export const PROFILE_TEXT_MAX_LENGTH = 100
export const EARLIEST_ENROLMENT_YEAR = 1950
export const REQUIRED_CREDITS_RANGE = { min: 1, max: 400 }

export type DegreeType = (typeof DEGREE_TYPES)[number]

const USUAL_CREDITS: Partial<Record<DegreeType, number>> = { bachelor: 180, master: 120 }

/** Returns null for a type whose credits differ from course to course. */
export const usualCredits = (type: DegreeType | null) => (type && USUAL_CREDITS[type]) ?? null

const freeText = text()
  .nullable()
  .defined()
  .test(inputRule<string>('tooLong', (value) => fitsLength(value, PROFILE_TEXT_MAX_LENGTH)))

export const profileSchema = object({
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

export type ProfileDetails = InferType<typeof profileSchema>
export type Profile = ProfileDetails & { updatedAt: string | null }

export const EMPTY_PROFILE: Profile = {
  firstName: null,
  surname: null,
  gender: null,
  studentId: null,
  university: null,
  faculty: null,
  enrolmentYear: null,
  degreeType: null,
  requiredCredits: null,
  updatedAt: null
}

export const fullName = ({ firstName, surname }: ProfileDetails) =>
  [firstName, surname].filter(Boolean).join(' ')

export const isProfileEmpty = (profile: Profile) =>
  (Object.keys(EMPTY_PROFILE) as (keyof Profile)[]).every(
    (field) => field === 'updatedAt' || profile[field] === null
  )
