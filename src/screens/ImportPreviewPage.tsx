import { Page } from '@/components/layout/Page'
import { ImportPreview } from '@/containers/ImportPreview'
import type { PageProps } from '@/navigators/routes'
import { usePickedFile } from '@/store/pickedFile'

export function ImportPreviewPage({ navigation }: PageProps<'ImportPreview'>) {
  const file = usePickedFile((state) => state.file)
  return (
    <Page pushed>
      {file && (
        <ImportPreview
          file={file}
          onImported={(revealId) => navigation.popTo('Tabs', { screen: 'Exams', params: { revealId } })}
          onRestored={() => navigation.popTo('Tabs', { screen: 'Home' })}
          onPaste={() => navigation.replace('PasteList')}
          onBack={navigation.goBack}
        />
      )}
    </Page>
  )
}
