import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { TitleBar } from '@/components/layout/TitleBar'
import type { PageProps } from '@/navigators/routes'

export function PlannedExamPage({ navigation }: PageProps<'PlannedExam'>) {
  const { t } = useTranslation()
  return (
    <Page pushed>
      <TitleBar title={t('graduation.title')} onBack={navigation.goBack} />
    </Page>
  )
}
