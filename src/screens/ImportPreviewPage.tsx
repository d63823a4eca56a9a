import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { TitleBar } from '@/components/layout/TitleBar'
import { ImportPreview } from '@/containers/ImportPreview'
import type { PageProps } from '@/navigators/routes'
import { usePickedFile } from '@/store/pickedFile'

export function ImportPreviewPage({ navigation }: PageProps<'ImportPreview'>) {
  const { t } = useTranslation()
  const file = usePickedFile((state) => state.file)
  return (
    <Page pushed>
      <TitleBar title={t('import.title')} onBack={navigation.goBack} />
      {file && <ImportPreview file={file} onImported={navigation.goBack} />}
    </Page>
  )
}
