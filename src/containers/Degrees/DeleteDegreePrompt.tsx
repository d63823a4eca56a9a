import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { BackupButtons } from '@/containers/Backup'
import { ChangePrompt, type PromptProps } from '@/containers/shared/record/ChangePrompt'
import { DegreeContents } from '@/containers/shared/record/DegreeContents'
import { VersionsStayNote } from '@/containers/shared/record/EarlierVersionNote'
import { withId } from '@/domain/changes'
import type { Degree } from '@/domain/degrees/degree'
import { removeSentFiles } from '@/services/files'
import { currentRecord, record, useRecord } from '@/store/record'

export function DeleteDegreePrompt({
  degree,
  name,
  onClose,
  onDone
}: PromptProps & { degree: Degree; name: string }) {
  const { t } = useTranslation()
  const latest = useRecord(({ degrees }) => withId(degrees, degree.id))
  const [isOpen] = useState(currentRecord().degreeId === degree.id)
  return (
    <ChangePrompt
      title={t('degrees.deleteTitle', { name })}
      needsWord
      change={() => record.deleteDegree(degree.id).finally(removeSentFiles)}
      doneText={t('degrees.deleted')}
      onClose={onClose}
      // Deleting the open degree leads to the next one's Home by itself.
      onDone={isOpen ? undefined : onDone}
    >
      <DegreeContents degree={latest ?? degree} />
      <AppText>{t('degrees.deleteText')}</AppText>
      <VersionsStayNote />
      <BackupButtons first />
    </ChangePrompt>
  )
}
