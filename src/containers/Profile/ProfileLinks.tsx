import { useTranslation } from 'react-i18next'
import { LinkRow, LinkRows } from '@/components/basics/LinkRow'
import { useLastBackupText } from '@/containers/Backup'

export function ProfileLinks() {
  const { t } = useTranslation()
  const lastBackup = useLastBackupText()
  return (
    <LinkRows>
      <LinkRow
        testID="open-backups"
        icon="shield-checkmark-outline"
        title={t('backup.title')}
        detail={lastBackup}
        to="Backups"
      />
      <LinkRow testID="profile-deadlines" icon="flag-outline" title={t('deadlines.title')} to="Deadlines" />
      <LinkRow testID="profile-degrees" icon="school-outline" title={t('degrees.link')} to="Degrees" />
      <LinkRow testID="degree-new" icon="add" title={t('degrees.start')} to="NewDegree" />
    </LinkRows>
  )
}
