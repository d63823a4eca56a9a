import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { CourseRulesForm } from '@/containers/CourseRules'

export function CourseRulesPage() {
  const { t } = useTranslation()
  return (
    <Page title={t('rules.title')} hasCards>
      <CourseRulesForm />
    </Page>
  )
}
