import type { TFunction } from 'i18next'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { changedFields } from '@/domain/changes'
import {
  EARLIEST_ENROLMENT_YEAR,
  PROFILE_TEXT_MAX_LENGTH,
  type ProfileDetails,
  profileSchema,
  REQUIRED_CREDITS_RANGE,
  STUDENT_ID_MAX_LENGTH
} from '@/domain/profile/profile'
import {
  normalizeProfileDraft,
  type ProfileDraft,
  profileDraftOf,
  readProfileDraft
} from '@/domain/profile/profileDraft'
import { type ErrorCode, inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { record, useRecord } from '@/store/record'

function errorText(t: TFunction, field: keyof ProfileDraft, code: ErrorCode) {
  if (code === 'tooLong')
    return t('form.errors.tooLong', {
      max: field === 'studentId' ? STUDENT_ID_MAX_LENGTH : PROFILE_TEXT_MAX_LENGTH
    })
  if (field === 'requiredCredits') return t('form.errors.credits', REQUIRED_CREDITS_RANGE)
  return t('profile.errors.enrolmentYear', { min: EARLIEST_ENROLMENT_YEAR, max: new Date().getFullYear() })
}

/** What is typed may differ from what it means, as by a trailing space. */
const changesOf = (initial: ProfileDraft, details: ProfileDetails) =>
  changedFields(readProfileDraft(initial), details)

export function useProfileForm() {
  const { t } = useTranslation()
  const profile = useRecord((state) => state.profile)

  const form = useDraftForm({
    initial: profileDraftOf(profile),
    validate: (draft) => validate(profileSchema, readProfileDraft(draft), inputContext(new Date(), profile)),
    errorText,
    normalize: normalizeProfileDraft,
    store: (details, initial) =>
      withErrorToast(record.saveProfile(changesOf(initial, details)), t('profile.saved'))
  })

  const unsaved = Object.keys(
    changesOf(form.initial, readProfileDraft(form.draft))
  ) as (keyof ProfileDetails)[]

  // Follows the stored profile, which another browser tab may change, in the fields that are not being edited.
  const followed = useRef(profile)
  const follow = useEffectEvent(() => {
    const edits = Object.fromEntries(unsaved.map((field) => [field, form.draft[field]]))
    followed.current = profile
    form.restart(profileDraftOf(profile), edits)
  })
  useEffect(() => {
    if (followed.current !== profile) follow()
  }, [profile])

  return { form, unsaved, discard: () => form.restart(profileDraftOf(profile)) }
}
