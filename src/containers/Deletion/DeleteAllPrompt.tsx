import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { useTranslation } from '@/hooks/useTranslation'
import { record, useRecord } from '@/store/record'
import { BackupButtons } from '../Backup/BackupButtons'
import { withErrorToast } from '../shared/withErrorToast'

export function DeleteAllPrompt({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const count = useRecord((state) => state.exams.length)
  const hasDamage = useRecord((state) => state.storageStatus.damaged.includes('exams'))

  async function deleteAll() {
    await withErrorToast(record.deleteAllExams(), t('deletion.allDone'))
    onClose()
  }

  return (
    <Confirmation
      title={t('deletion.allTitle')}
      acceptLabel={t('list.deleteAll')}
      needsWord
      onAccept={deleteAll}
      onCancel={onClose}
    >
      <AppText>{t('deletion.allText', { count })}</AppText>
      {hasDamage && <AppText>{t('deletion.allDamaged')}</AppText>}
      {count > 0 && <BackupButtons first />}
    </Confirmation>
  )
}
