import { Page } from '@/components/layout/Page'
import { Degrees } from '@/containers/Degrees'

export const DegreesPage = () => (
  <Page title="degrees.title" hasCards hidesSubtitle>
    <Degrees />
  </Page>
)
