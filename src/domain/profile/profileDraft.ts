import { numberText, readWholeNumber, textOrNull } from '../text'
import { type ProfileDetails, usualCredits } from './profile'

export type TypedProfileField = Exclude<keyof ProfileDetails, 'gender' | 'degreeType'>

export type ProfileDraft = Pick<ProfileDetails, 'gender' | 'degreeType'> &
  Record<TypedProfileField, string> & {
    /** These are the credits that a degree type filled in, and that the next type may replace. They are never stored. */
    filledInCredits: string
  }

export const profileDraftOf = (profile: ProfileDetails): ProfileDraft => ({
  firstName: profile.firstName ?? '',
  surname: profile.surname ?? '',
  gender: profile.gender,
  studentId: profile.studentId ?? '',
  university: profile.university ?? '',
  faculty: profile.faculty ?? '',
  enrolmentYear: numberText(profile.enrolmentYear),
  degreeType: profile.degreeType,
  requiredCredits: numberText(profile.requiredCredits),
  // Nothing says who entered a stored number, so the usual one of the stored type counts as filled in.
  filledInCredits: numberText(usualCredits(profile.degreeType))
})

export const readProfileDraft = (draft: ProfileDraft): ProfileDetails => ({
  gender: draft.gender,
  degreeType: draft.degreeType,
  firstName: textOrNull(draft.firstName),
  surname: textOrNull(draft.surname),
  studentId: textOrNull(draft.studentId),
  university: textOrNull(draft.university),
  faculty: textOrNull(draft.faculty),
  enrolmentYear: readWholeNumber(draft.enrolmentYear),
  requiredCredits: readWholeNumber(draft.requiredCredits)
})

/** The required credits follow the degree type, unless the student has typed them. */
export function normalizeProfileDraft(draft: ProfileDraft, before: ProfileDraft): ProfileDraft {
  if (draft.requiredCredits !== before.requiredCredits) return { ...draft, filledInCredits: '' }
  const isNewType = draft.degreeType !== null && draft.degreeType !== before.degreeType
  const isTyped = draft.requiredCredits !== '' && draft.requiredCredits !== draft.filledInCredits
  if (!isNewType || isTyped) return draft
  const usual = numberText(usualCredits(draft.degreeType))
  return { ...draft, requiredCredits: usual, filledInCredits: usual }
}
