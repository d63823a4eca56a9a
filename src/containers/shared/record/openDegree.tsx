import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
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

/** Says what "all" means in a question, to a student with several degrees. */
export function OnlyOpenDegree() {
  const { t } = useTranslation()
  const name = useOpenDegreeName()
  return name && <AppText font="control">{t('degrees.only', { name })}</AppText>
}
