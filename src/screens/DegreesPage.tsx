import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Degrees } from '@/containers/Degrees'

export function DegreesPage() {
  const { t } = useTranslation()
  return (
    <Page title={t('degrees.title')} hasCards hidesSubtitle>
      <Degrees />
    </Page>
  )
}
