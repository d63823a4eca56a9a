import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { BackupButtons } from '@/containers/Backup'
import { pickFileFor } from '@/containers/shared/record/fileTransfer'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { lossesOf } from '@/domain/backups/restoring'
import { examsOf } from '@/domain/degrees/degree'
import { timestampText } from '@/languages/dates'
import { type Backup, type BackupReading, isEmptyRecord } from '@/services/storage/backupFile'
import { record, useRecord } from '@/store/record'
import { AddDegrees } from './AddDegrees'
import { LossWarning } from './LossWarning'
import { RecordContents } from './RecordContents'
import { RestoreLosses } from './RestoreLosses'

export function RestorePreview({ reading, onRestored }: { reading: BackupReading; onRestored: () => void }) {
  const { t } = useTranslation()
  if (!reading.error) return <Comparison backup={reading.backup} onRestored={onRestored} />
  return (
    <ScrollView contentContainerStyle={surfaces.content}>
      <Message
        testID="import-refused"
        picture="document-text-outline"
        title={t('restore.refused')}
        text={t(`restore.error.${reading.error}`)}
      >
        <Button
          testID="import-pick-again"
          label={t('restore.pickAgain')}
          onPress={() => pickFileFor('restore')}
        />
      </Message>
    </ScrollView>
  )
}

function Comparison({ backup, onRestored }: { backup: Backup; onRestored: () => void }) {
  const { t } = useTranslation()
  const live = useRecord((state) => state)
  // From the tap on, the page keeps describing the record that is being replaced.
  const [frozen, setFrozen] = useState<typeof live>()
  const current = frozen ?? live
  const replacesSomething = !isEmptyRecord(current)
  const isAllRead = !current.storageStatus.awaitsCopy && current.storageStatus.unreadable.length === 0

  const { degrees } = current
  const losses = lossesOf(degrees, backup.degrees)

  async function restore(change: Promise<unknown>, doneText: string) {
    setFrozen(current)
    if (await withErrorToast(change, doneText)) onRestored()
    else setFrozen(undefined)
  }

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={surfaces.content}>
        <RecordContents
          testID="backup-contents"
          title={t('restore.holds', { date: timestampText(t, backup.createdAt) })}
          degrees={backup.degrees}
        />
        <AddDegrees
          record={degrees}
          backup={backup.degrees}
          onAdd={(degree) => restore(record.addDegree(degree), t('undo.degree.title'))}
        />
        {replacesSomething ? (
          <>
            <RecordContents testID="backup-replaces" title={t('restore.replaces')} degrees={degrees} />
            <RestoreLosses losses={losses} />
            <AppText color="textSecondary">
              {degrees.length > 1 ? t('restore.warningAll', { count: degrees.length }) : t('restore.warning')}
            </AppText>
            {examsOf(degrees).length > 0 && <BackupButtons first />}
          </>
        ) : (
          <AppText color="textSecondary">
            {t(isAllRead ? 'restore.replacesNothing' : 'restore.replacesUnread')}
          </AppText>
        )}
      </ScrollView>
      <LossWarning record={degrees} backup={backup.degrees} losses={losses} />
      <ActionBar>
        <Button
          testID="backup-restore"
          look={replacesSomething ? 'danger' : 'filled'}
          label={t(replacesSomething ? 'restore.replace' : 'restore.action')}
          onPress={() => restore(record.restoreBackup(backup), t('restore.done'))}
          style={surfaces.growing}
        />
      </ActionBar>
    </>
  )
}
