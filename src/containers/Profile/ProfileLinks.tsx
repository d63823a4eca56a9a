import { useTranslation } from 'react-i18next'
import { LinkRow, LinkRows, RowDetail } from '@/components/basics/LinkRow'
import { leaveTab } from '@/hooks/useLeaveGuard'
import { timestampText } from '@/languages/dates'
import { useRecord } from '@/store/record'

export type ProfileLinkProps = {
  onOpenBackups: () => void
  onOpenDeadlines: () => void
  onOpenDegrees: () => void
  onStartDegree: () => void
}

export function ProfileLinks({
  onOpenBackups,
  onOpenDeadlines,
  onOpenDegrees,
  onStartDegree
}: ProfileLinkProps) {
  const { t } = useTranslation()
  const lastBackupAt = useRecord((state) => state.backupLog.lastBackupAt)
  return (
    <LinkRows>
      <LinkRow
        testID="open-backups"
        icon="shield-checkmark-outline"
        title={t('backup.title')}
        onPress={() => leaveTab(onOpenBackups)}
      >
        <RowDetail>
          {lastBackupAt ? t('backup.last', { date: timestampText(t, lastBackupAt) }) : t('backup.never')}
        </RowDetail>
      </LinkRow>
      <LinkRow
        testID="profile-deadlines"
        icon="flag-outline"
        title={t('deadlines.title')}
        onPress={() => leaveTab(onOpenDeadlines)}
      />
      <LinkRow
        testID="profile-degrees"
        icon="school-outline"
        title={t('degrees.link')}
        onPress={() => leaveTab(onOpenDegrees)}
      />
      <LinkRow
        testID="degree-new"
        icon="add"
        title={t('degrees.start')}
        onPress={() => leaveTab(onStartDegree)}
      />
    </LinkRows>
  )
}
