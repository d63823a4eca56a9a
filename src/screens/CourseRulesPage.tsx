import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { CourseRulesForm } from '@/containers/CourseRules'
import type { PageProps } from '@/navigators/routes'

export function CourseRulesPage({ navigation }: PageProps<'CourseRules'>) {
  const { t } = useTranslation()
  return (
    <Page pushed title={t('rules.title')}>
      <CourseRulesForm onSaved={navigation.goBack} />
    </Page>
  )
}
