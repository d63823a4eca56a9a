import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { PasteList } from '@/containers/PasteList'
import type { PageProps } from '@/navigators/routes'

export function PasteListPage({ navigation }: PageProps<'PasteList'>) {
  const { t } = useTranslation()
  return (
    <Page pushed title={t('paste.title')}>
      <PasteList onContinue={() => navigation.navigate('ImportPreview')} />
    </Page>
  )
}
