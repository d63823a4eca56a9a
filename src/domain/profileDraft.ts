import { type ProfileDetails, profileRules } from './profile'
import { schemaOf } from './schema'
import { numberText, readWholeNumber, trimmedOrNull } from './text'

export type TypedProfileField = Exclude<keyof ProfileDetails, 'gender' | 'degreeType'>

/** A profile as the form holds it, with typed fields as their text. */
export type ProfileDraft = Pick<ProfileDetails, 'gender' | 'degreeType'> & Record<TypedProfileField, string>

export const profileDraftOf = (profile: ProfileDetails): ProfileDraft => ({
  firstName: profile.firstName ?? '',
  surname: profile.surname ?? '',
  gender: profile.gender,
  studentId: profile.studentId ?? '',
  university: profile.university ?? '',
  faculty: profile.faculty ?? '',
  enrolmentYear: numberText(profile.enrolmentYear),
  degreeType: profile.degreeType,
  requiredCredits: numberText(profile.requiredCredits)
})

export const checkProfileDraft = (draft: ProfileDraft, latestYear: number) =>
  schemaOf(profileRules(latestYear))({
    ...draft,
    firstName: trimmedOrNull(draft.firstName),
    surname: trimmedOrNull(draft.surname),
    studentId: trimmedOrNull(draft.studentId),
    university: trimmedOrNull(draft.university),
    faculty: trimmedOrNull(draft.faculty),
    enrolmentYear: readWholeNumber(draft.enrolmentYear),
    requiredCredits: readWholeNumber(draft.requiredCredits)
  })
