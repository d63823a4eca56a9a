import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { useOpenDegreeName } from './useOpenDegreeName'

/** Says what "all" means in a question, to a student with several degrees. */
export function OnlyOpenDegree() {
  const { t } = useTranslation()
  const name = useOpenDegreeName()
  return name && <AppText font="control">{t('degrees.only', { name })}</AppText>
}
