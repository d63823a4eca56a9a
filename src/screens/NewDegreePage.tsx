import { Page } from '@/components/layout/Page'
import { NewDegreeForm } from '@/containers/Degrees'

export const NewDegreePage = () => (
  <Page title="degrees.start" hidesSubtitle>
    <NewDegreeForm />
  </Page>
)
