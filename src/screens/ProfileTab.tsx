import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { ProfileForm } from '@/containers/Profile'
import type { TabProps } from '@/navigators/routes'

export function ProfileTab({ navigation }: TabProps<'Profile'>) {
  const { t } = useTranslation()
  return (
    <Page title={t('tabs.Profile')}>
      <ProfileForm
        onOpenBackups={() => navigation.navigate('Backups')}
        onOpenDeadlines={() => navigation.navigate('Deadlines')}
        onOpenDegrees={() => navigation.navigate('Degrees')}
        onStartDegree={() => navigation.navigate('NewDegree')}
      />
    </Page>
  )
}
