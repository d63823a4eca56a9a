import { Page } from '@/components/layout/Page'
import { Charts } from '@/containers/Charts'

export const ChartsTab = () => (
  <Page title="tabs.Charts">
    <Charts />
  </Page>
)
