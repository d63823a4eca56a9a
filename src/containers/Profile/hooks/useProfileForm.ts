import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDraftForm } from '@/components/form/useDraftForm'
import { changedFields } from '@/domain/changes'
import { EARLIEST_ENROLMENT_YEAR, REQUIRED_CREDITS_RANGE, STUDENT_ID_MAX_LENGTH } from '@/domain/profile'
import { checkProfileDraft, type ProfileDraft, profileDraftOf } from '@/domain/profileDraft'
import { record, useRecord } from '@/store/record'
import { withErrorToast } from '../../shared/withErrorToast'

const currentYear = () => new Date().getFullYear()

export function useProfileForm() {
  const { t } = useTranslation()
  const profile = useRecord((state) => state.profile)

  function errorText(field: keyof ProfileDraft) {
    if (field === 'studentId') return t('profile.errors.studentId', { max: STUDENT_ID_MAX_LENGTH })
    if (field === 'requiredCredits') return t('form.errors.credits', REQUIRED_CREDITS_RANGE)
    return t('profile.errors.enrolmentYear', { min: EARLIEST_ENROLMENT_YEAR, max: currentYear() })
  }

  const form = useDraftForm({
    initial: profileDraftOf(profile),
    check: (draft) => checkProfileDraft(draft, currentYear()),
    errorText
  })

  // Follows the stored profile, which another browser tab may change, in the fields that are not being edited.
  const followed = useRef(profile)
  const follow = useEffectEvent(() => {
    const edits = changedFields(profileDraftOf(followed.current), form.draft)
    followed.current = profile
    form.change({ ...profileDraftOf(profile), ...edits })
  })
  useEffect(() => {
    if (followed.current !== profile) follow()
  }, [profile])

  const save = () =>
    form.submit(async (details) => {
      await withErrorToast(record.saveProfile(changedFields(profile, details)), t('profile.saved'))
    })

  return { form, save }
}
