import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import type { IconName } from '@/components/basics/Icon'
import { LinkCard } from '@/components/basics/LinkCard'
import { leaveTab } from '@/hooks/useLeaveGuard'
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
  const hasSeveral = useRecord((state) => state.degrees.length > 1)
  const row = (testID: string, icon: IconName, title: string, about: string, open: () => void) => (
    <LinkCard testID={testID} icon={icon} title={title} onPress={() => leaveTab(open)}>
      <AppText font="meta" color="textSecondary">
        {about}
      </AppText>
    </LinkCard>
  )
  return (
    <>
      {row('open-backups', 'shield-checkmark-outline', t('backup.title'), t('backup.link'), onOpenBackups)}
      {row('profile-deadlines', 'flag-outline', t('deadlines.title'), t('deadlines.about'), onOpenDeadlines)}
      {hasSeveral &&
        row('profile-degrees', 'albums-outline', t('degrees.title'), t('degrees.about'), onOpenDegrees)}
      {row('degree-new', 'school-outline', t('degrees.start'), t('degrees.startAbout'), onStartDegree)}
    </>
  )
}
