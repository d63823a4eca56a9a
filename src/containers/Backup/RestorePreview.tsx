import { useMemo, useState } from 'react'
import { ScrollView } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { isUntouched } from '@/domain/plan'
import { isProfileEmpty } from '@/domain/profile'
import { useTranslation } from '@/hooks/useTranslation'
import { timestampText } from '@/languages/dates'
import { type Backup, readBackup } from '@/services/storage/backupFile'
import { record, useRecord } from '@/store/record'
import { withErrorToast } from '../shared/withErrorToast'
import { BackupButtons } from './BackupButtons'
import { RecordContents } from './RecordContents'

type Props = { bytes: Uint8Array; onRestored: () => void; onPickAgain: () => unknown }

export function RestorePreview({ bytes, onRestored, onPickAgain }: Props) {
  const { t } = useTranslation()
  const reading = useMemo(() => readBackup(bytes), [bytes])
  if (!reading.error) return <Comparison backup={reading.backup} onRestored={onRestored} />
  return (
    <ScrollView contentContainerStyle={surfaces.content}>
      <Message
        testID="import-refused"
        picture="document-text-outline"
        title={t('restore.refused')}
        text={t(`restore.error.${reading.error}`)}
      >
        <Button testID="import-pick-again" label={t('restore.pickAgain')} onPress={onPickAgain} />
      </Message>
    </ScrollView>
  )
}

function Comparison({ backup, onRestored }: { backup: Backup; onRestored: () => void }) {
  const { t } = useTranslation()
  const live = useRecord()
  // From the tap on, the page keeps describing the record that is being replaced.
  const [frozen, setFrozen] = useState<typeof live>()
  const current = frozen ?? live
  const replacesSomething =
    current.exams.length > 0 || !isProfileEmpty(current.profile) || !isUntouched(current.plan)

  async function restore() {
    setFrozen(current)
    if (await withErrorToast(record.restoreBackup(backup), t('restore.done'))) onRestored()
    else setFrozen(undefined)
  }

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={surfaces.content}>
        <RecordContents
          testID="backup-contents"
          title={t('restore.holds', { date: timestampText(backup.createdAt) })}
          contents={backup}
        />
        {replacesSomething ? (
          <>
            <RecordContents testID="backup-replaces" title={t('restore.replaces')} contents={current} />
            <AppText color="error">{t('restore.warning')}</AppText>
            <BackupButtons first />
          </>
        ) : (
          <AppText color="textSecondary">{t('restore.replacesNothing')}</AppText>
        )}
      </ScrollView>
      <ActionBar>
        <Button
          testID="backup-restore"
          look={replacesSomething ? 'danger' : 'filled'}
          label={t(replacesSomething ? 'restore.replace' : 'restore.action')}
          preventDoubleTap
          onPress={restore}
          style={surfaces.growing}
        />
      </ActionBar>
    </>
  )
}
