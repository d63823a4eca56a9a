import { useTranslation } from 'react-i18next'
import { degreeName } from '@/languages/degreeText'
import { useRecord } from '@/store/record'

/** Returns undefined for a student with one degree, who is never told of others. */
export function useOpenDegreeName() {
  const { t } = useTranslation()
  return useRecord(({ degrees, degreeId, plan }) => {
    if (degrees.length === 1) return undefined
    const name = degreeName(t, degrees, degreeId)
    return plan.finished ? t('degrees.finishedName', { name }) : name
  })
}
