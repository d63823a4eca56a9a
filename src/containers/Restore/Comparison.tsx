import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { PinnedNote } from '@/components/feedback/PinnedNote'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { BackupButtons } from '@/containers/Backup'
import { EarlierVersionNote } from '@/containers/shared/record/EarlierVersionNote'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { lossesOf } from '@/domain/backups/restoring'
import { timestampText } from '@/languages/dates'
import { isEmptyRecord } from '@/services/storage/backupFile'
import type { Restorable } from '@/services/storage/earlierVersions'
import { record, useRecord } from '@/store/record'
import { AddDegree } from './AddDegree'
import { LossWarning } from './LossWarning'
import { RecordContents } from './RecordContents'
import { RestoreLosses } from './RestoreLosses'

type Props = { backup: Restorable; onRestored: () => void }

/** Sets a backup file or an earlier version beside the record that it would replace. */
export function Comparison({ backup, onRestored }: Props) {
  const { t } = useTranslation()
  const live = useRecord((state) => state)
  // From the tap on, the page keeps describing the record that is being replaced.
  const [frozen, setFrozen] = useState<typeof live>()
  const current = frozen ?? live
  const { degrees, storageStatus } = current
  const source = backup.versionKey ? 'version' : 'file'
  const replacesSomething = !isEmptyRecord(current)
  const isAllRead = !storageStatus.awaitsCopy && storageStatus.unreadable.length === 0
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
          title={t(`restore.holds.${source}`, { date: timestampText(t, backup.createdAt) })}
          degrees={backup.degrees}
          renderAction={(degree, name) =>
            replacesSomething && (
              <AddDegree
                record={degrees}
                degree={degree}
                name={name}
                onAdd={() => restore(record.addDegree(degree), t('undo.degree.title'))}
              />
            )
          }
        />
        {replacesSomething ? (
          <>
            <RecordContents testID="backup-replaces" title={t('restore.replaces')} degrees={degrees} />
            {storageStatus.canKeepVersion && <EarlierVersionNote />}
            <BackupButtons first />
            <RestoreLosses record={degrees} losses={losses} />
          </>
        ) : (
          <AppText color="textSecondary">
            {t(isAllRead ? 'restore.replacesNothing' : 'restore.replacesUnread')}
          </AppText>
        )}
      </ScrollView>
      <LossWarning record={degrees} backup={backup.degrees} losses={losses} />
      {replacesSomething && !storageStatus.canKeepVersion && (
        <PinnedNote testID="version-note" warns text={t('versions.notKept')} />
      )}
      <ActionBar>
        <Button
          testID="backup-restore"
          look={replacesSomething ? 'danger' : 'filled'}
          label={t(replacesSomething ? 'restore.replace' : 'restore.action')}
          onPress={() => restore(record.restoreBackup(backup), t(`restore.done.${source}`))}
          style={surfaces.growing}
        />
      </ActionBar>
    </>
  )
}
