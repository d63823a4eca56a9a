import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { BackupButtons } from '@/containers/Backup'
import { VersionsStayNote } from '@/containers/shared/record/EarlierVersionNote'
import { OnlyOpenDegree } from '@/containers/shared/record/OnlyOpenDegree'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { removeSentFiles } from '@/services/files'
import { record, useRecord } from '@/store/record'

export function DeleteAllPrompt({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const count = useRecord((state) => state.exams.length)
  const hasDamage = useRecord((state) => state.storageStatus.damaged.includes('exams'))
  const hasExams = count > 0

  // Another browser tab may have left nothing to ask about.
  const isDone = !hasExams && !hasDamage
  useEffect(() => {
    if (isDone) onClose()
  }, [isDone, onClose])
  if (isDone) return null

  async function deleteAll() {
    await withErrorToast(
      record.deleteAllExams(),
      t(hasExams ? 'deletion.allDone' : 'deletion.onlyDamagedDone')
    )
    removeSentFiles()
    onClose()
  }

  return (
    <Confirmation
      title={t(hasExams ? 'deletion.allTitle' : 'deletion.onlyDamagedTitle')}
      acceptLabel={t('list.deleteAll')}
      needsWord
      onAccept={deleteAll}
      onCancel={onClose}
    >
      <OnlyOpenDegree />
      <AppText>{hasExams ? t('deletion.allText', { count }) : t('deletion.onlyDamaged')}</AppText>
      {hasExams && hasDamage && <AppText>{t('deletion.allDamaged')}</AppText>}
      <VersionsStayNote />
      {hasExams && <BackupButtons first />}
    </Confirmation>
  )
}
