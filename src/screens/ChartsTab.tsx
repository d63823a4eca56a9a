import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { TitleBar } from '@/components/layout/TitleBar'
import { Charts } from '@/containers/Charts'

export function ChartsTab() {
  const { t } = useTranslation()
  return (
    <Page>
      <TitleBar title={t('tabs.Charts')} />
      <Charts />
    </Page>
  )
}
