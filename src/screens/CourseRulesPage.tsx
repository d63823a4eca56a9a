import { Page } from '@/components/layout/Page'
import { CourseRulesForm } from '@/containers/CourseRules'

export const CourseRulesPage = () => (
  <Page title="rules.title" hasCards>
    <CourseRulesForm />
  </Page>
)
