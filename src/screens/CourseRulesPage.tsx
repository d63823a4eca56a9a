import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { TitleBar } from '@/components/layout/TitleBar'
import { CourseRulesForm } from '@/containers/CourseRules'
import type { PageProps } from '@/navigators/routes'

export function CourseRulesPage({ navigation }: PageProps<'CourseRules'>) {
  const { t } = useTranslation()
  return (
    <Page pushed>
      <TitleBar title={t('rules.title')} onBack={navigation.goBack} />
      <CourseRulesForm onSaved={navigation.goBack} />
    </Page>
  )
}
