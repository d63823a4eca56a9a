import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { BackupButtons } from '@/containers/Backup'
import { DegreeContents } from '@/containers/shared/record/DegreeContents'
import { VersionsStayNote } from '@/containers/shared/record/EarlierVersionNote'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { Degree } from '@/domain/degrees/degree'
import { removeSentFiles } from '@/services/files'
import { currentRecord, record, useRecord } from '@/store/record'

type Props = {
  degree: Degree
  name: string
  onClose: () => void
  /** Follows only if another degree was open. Deleting the open one leads to the next one's Home by itself. */
  onDeleted: () => void
}

export function DeleteDegreePrompt({ degree, name, onClose, onDeleted }: Props) {
  const { t } = useTranslation()
  const latest = useRecord(({ degrees }) => degrees.find(({ id }) => id === degree.id))

  async function deleteDegree() {
    const wasOpen = currentRecord().degreeId === degree.id
    const deleted = await withErrorToast(record.deleteDegree(degree.id), t('degrees.deleted'))
    removeSentFiles()
    onClose()
    if (deleted && !wasOpen) onDeleted()
  }

  return (
    <Confirmation
      title={t('degrees.deleteTitle', { name })}
      acceptLabel={t('common.delete')}
      needsWord
      onAccept={deleteDegree}
      onCancel={onClose}
    >
      <DegreeContents degree={latest ?? degree} />
      <AppText>{t('degrees.deleteText')}</AppText>
      <VersionsStayNote />
      <BackupButtons first />
    </Confirmation>
  )
}
