import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { VersionPreview } from '@/containers/Restore'
import type { PageProps } from '@/navigators/routes'

export function EarlierVersionPage({ route }: PageProps<'EarlierVersion'>) {
  const { t } = useTranslation()
  return (
    <Page title={t('versions.pageTitle')} hidesSubtitle>
      <VersionPreview {...route.params} />
    </Page>
  )
}
