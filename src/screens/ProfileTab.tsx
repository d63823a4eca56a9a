import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { ProfileForm } from '@/containers/Profile'

export function ProfileTab() {
  const { t } = useTranslation()
  return (
    <Page title={t('tabs.Profile')}>
      <ProfileForm />
    </Page>
  )
}
