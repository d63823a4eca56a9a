import { Page } from '@/components/layout/Page'
import { PasteList } from '@/containers/PasteList'

export const PasteListPage = () => (
  <Page title="paste.title">
    <PasteList />
  </Page>
)
