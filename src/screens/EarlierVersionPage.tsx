import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { SubtitleContext } from '@/components/layout/TitleBar'
import { VersionPreview } from '@/containers/Restore'
import type { PageProps } from '@/navigators/routes'

export function EarlierVersionPage({ navigation, route }: PageProps<'EarlierVersion'>) {
  const { t } = useTranslation()
  return (
    <SubtitleContext value={undefined}>
      <Page pushed title={t('versions.pageTitle')}>
        <VersionPreview {...route.params} onRestored={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      </Page>
    </SubtitleContext>
  )
}
