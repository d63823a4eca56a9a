import { Page } from '@/components/layout/Page'
import { Graduation } from '@/containers/Graduation'

export const GraduationPage = () => (
  <Page title="graduation.title" hasCards>
    <Graduation />
  </Page>
)
