import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Charts } from '@/containers/Charts'

export function ChartsTab() {
  const { t } = useTranslation()
  return (
    <Page title={t('tabs.Charts')}>
      <Charts />
    </Page>
  )
}
