import { Page } from '@/components/layout/Page'
import { ImportPreview } from '@/containers/ImportPreview'
import { usePickedFile } from '@/store/pickedFile'

export function ImportPreviewPage() {
  const file = usePickedFile((state) => state.file)
  return <Page>{file && <ImportPreview file={file} />}</Page>
}
