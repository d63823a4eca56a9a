import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { NewDegreeForm } from '@/containers/Degrees'

export function NewDegreePage() {
  const { t } = useTranslation()
  return (
    <Page title={t('degrees.start')} hidesSubtitle>
      <NewDegreeForm />
    </Page>
  )
}
