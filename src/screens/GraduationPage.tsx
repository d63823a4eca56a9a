import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Graduation } from '@/containers/Graduation'

export function GraduationPage() {
  const { t } = useTranslation()
  return (
    <Page title={t('graduation.title')} hasCards>
      <Graduation />
    </Page>
  )
}
