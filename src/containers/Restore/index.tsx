import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { MessagePage } from '@/components/feedback/Message'
import { pickFileFor } from '@/containers/shared/record/fileTransfer'
import type { BackupReading } from '@/services/storage/backupFile'
import type { Restorable } from '@/services/storage/earlierVersions'
import { record } from '@/store/record'
import { Comparison } from './Comparison'

export function RestorePreview({ reading }: { reading: BackupReading }) {
  const { t } = useTranslation()
  if (!reading.error) return <Comparison backup={reading.backup} />
  const text = t(`restore.error.${reading.error}`)
  const pickAgain = () => pickFileFor('restore')
  return (
    <MessagePage
      testID="import-refused"
      picture="document-text-outline"
      title={t('restore.refused')}
      text={text}
    >
      <Button testID="import-pick-again" label={t('import.pickAgain')} onPress={pickAgain} />
    </MessagePage>
  )
}

export function VersionPreview({ versionKey }: { versionKey: string }) {
  const { t } = useTranslation()
  const [version, setVersion] = useState<Restorable | null>()
  useEffect(() => void record.readVersion(versionKey).then(setVersion, () => setVersion(null)), [versionKey])

  if (version !== null) return version && <Comparison backup={version} />
  const title = t('versions.unreadable')
  const text = t('versions.unreadableText')
  return <MessagePage testID="version-unreadable" picture="document-text-outline" title={title} text={text} />
}
