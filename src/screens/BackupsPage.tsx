import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Backups } from '@/containers/Backups'

export function BackupsPage() {
  const { t } = useTranslation()
  return (
    <Page title={t('backup.title')} hasCards hidesSubtitle>
      <Backups />
    </Page>
  )
}
