import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Card, ScrollPage } from '@/components/layout/Boxes'
import { BackupButtons, useLastBackupText } from '@/containers/Backup'
import { useListSources } from '@/containers/shared/record/useListSources'
import { EarlierVersions } from './EarlierVersions'

export function Backups() {
  const { t } = useTranslation()
  const { backup } = useListSources()
  const lastBackup = useLastBackupText()
  return (
    <ScrollPage>
      <Card>
        <SectionTitle>{t('backup.file')}</SectionTitle>
        <AppText color="textSecondary">{t('backup.about')}</AppText>
        <AppText testID="last-backup" font="control">
          {lastBackup}
        </AppText>
        <BackupButtons>
          <Button testID="backups-restore" look="tinted" {...backup} />
        </BackupButtons>
      </Card>
      <EarlierVersions />
    </ScrollPage>
  )
}
