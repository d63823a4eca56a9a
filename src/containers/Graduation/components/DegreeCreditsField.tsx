import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RadioField } from '@/components/form/RadioField'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { record, useRecord } from '@/store/record'

const COMMON_CREDITS = [120, 180, 300, 360]

/** It is asked only if the profile lacks the credits. It then stays for the visit, so that a slip can be corrected. */
export function DegreeCreditsField() {
  const { t } = useTranslation()
  const required = useRecord((state) => state.profile.requiredCredits)
  const [wasKnown] = useState(required !== null)
  if (wasKnown && required !== null) return null
  return (
    <RadioField
      field="degreeCredits"
      label={t('graduation.degreeCredits')}
      hint={t('graduation.degreeCreditsHint')}
      values={COMMON_CREDITS}
      labelOf={String}
      selected={required}
      onChoose={(requiredCredits) => withErrorToast(record.saveProfile({ requiredCredits }))}
    />
  )
}
