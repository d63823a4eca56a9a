import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { BackupButtons } from '@/containers/Backup'
import { ChangePrompt, type PromptProps } from '@/containers/shared/record/ChangePrompt'
import { VersionsStayNote } from '@/containers/shared/record/EarlierVersionNote'
import { OnlyOpenDegree } from '@/containers/shared/record/openDegree'
import { removeSentFiles } from '@/services/files'
import { record, useRecord } from '@/store/record'

export function DeleteAllPrompt({ onClose }: PromptProps) {
  const { t } = useTranslation()
  const count = useRecord((state) => state.exams.length)
  const hasDamage = useRecord((state) => state.storageStatus.damaged.includes('exams'))
  const hasExams = count > 0

  return (
    <ChangePrompt
      title={t(hasExams ? 'deletion.allTitle' : 'deletion.onlyDamagedTitle')}
      acceptLabel={t('list.deleteAll')}
      needsWord
      change={() => record.deleteAllExams().finally(removeSentFiles)}
      doneText={t(hasExams ? 'deletion.allDone' : 'deletion.onlyDamagedDone')}
      onClose={onClose}
    >
      <OnlyOpenDegree />
      <AppText>{hasExams ? t('deletion.allText', { count }) : t('deletion.onlyDamaged')}</AppText>
      {hasExams && hasDamage && <AppText>{t('deletion.allDamaged')}</AppText>}
      <VersionsStayNote />
      {hasExams && <BackupButtons first />}
    </ChangePrompt>
  )
}

export function DeleteAllPlannedPrompt({ onClose }: PromptProps) {
  const { t } = useTranslation()
  return (
    <ChangePrompt title={t('planned.clearTitle')} change={record.deleteAllPlanned} onClose={onClose}>
      <OnlyOpenDegree />
      <AppText>{t('planned.clearText')}</AppText>
    </ChangePrompt>
  )
}
