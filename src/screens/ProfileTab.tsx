import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { TitleBar } from '@/components/layout/TitleBar'
import { ProfileForm } from '@/containers/Profile'

export function ProfileTab() {
  const { t } = useTranslation()
  return (
    <Page>
      <TitleBar title={t('tabs.Profile')} />
      <ProfileForm />
    </Page>
  )
}
