import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { PasteList } from '@/containers/PasteList'

export function PasteListPage() {
  const { t } = useTranslation()
  return (
    <Page title={t('paste.title')}>
      <PasteList />
    </Page>
  )
}
