import { Page } from '@/components/layout/Page'
import { TitleBar } from '@/components/layout/TitleBar'
import { ProfileForm } from '@/containers/Profile'
import { useTranslation } from '@/hooks/useTranslation'

export function ProfileTab() {
  const { t } = useTranslation()
  return (
    <Page>
      <TitleBar title={t('tabs.Profile')} />
      <ProfileForm />
    </Page>
  )
}
