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

export type ProfileDetails = {
  firstName: string | null
  surname: string | null
  gender: (typeof GENDERS)[number] | null
  studentId: string | null
  university: string | null
  faculty: string | null
  enrolmentYear: number | null
  degreeType: DegreeType | null
  requiredCredits: number | null
}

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
