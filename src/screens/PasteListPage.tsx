import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { TitleBar } from '@/components/layout/TitleBar'
import { PasteList } from '@/containers/PasteList'
import type { PageProps } from '@/navigators/routes'

export function PasteListPage({ navigation }: PageProps<'PasteList'>) {
  const { t } = useTranslation()
  return (
    <Page pushed>
      <TitleBar title={t('paste.title')} onBack={navigation.goBack} />
      <PasteList onContinue={() => navigation.navigate('ImportPreview')} />
    </Page>
  )
}
