import type { ProfileDetails } from './profile'
import { isBlank, numberText, readWholeNumber } from './text'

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

const readText = (text: string) => (isBlank(text) ? null : text.trim())

export const readProfileDraft = (draft: ProfileDraft): ProfileDetails => ({
  ...draft,
  firstName: readText(draft.firstName),
  surname: readText(draft.surname),
  studentId: readText(draft.studentId),
  university: readText(draft.university),
  faculty: readText(draft.faculty),
  enrolmentYear: readWholeNumber(draft.enrolmentYear),
  requiredCredits: readWholeNumber(draft.requiredCredits)
})

const USUAL_CREDITS: Partial<Record<string, string>> = { bachelor: '180', master: '120' }

/** A degree type fills in its usual credits, unless the student has given others. */
export function settleProfileDraft(draft: ProfileDraft, before: ProfileDraft): ProfileDraft {
  const usual = draft.degreeType !== before.degreeType && USUAL_CREDITS[draft.degreeType ?? '']
  return usual && draft.requiredCredits === '' ? { ...draft, requiredCredits: usual } : draft
}
