import { Page } from '@/components/layout/Page'
import { ProfileForm } from '@/containers/Profile'

export const ProfileTab = () => (
  <Page title="tabs.Profile">
    <ProfileForm />
  </Page>
)
