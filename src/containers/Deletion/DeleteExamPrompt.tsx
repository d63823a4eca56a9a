import { useTranslation } from 'react-i18next'
import { Confirmation } from '@/components/overlays/Confirmation'
import { RemovalEffect } from '@/containers/shared/exams/RemovalEffect'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { Exam } from '@/domain/exams/exam'
import { record } from '@/store/record'

type Props = { exam: Exam; onClose: () => void; onDeleted?: () => void }

export function DeleteExamPrompt({ exam, onClose, onDeleted }: Props) {
  const { t } = useTranslation()

  async function deleteExam() {
    const deleted = await withErrorToast(record.deleteExam(exam.id))
    onClose()
    if (deleted) onDeleted?.()
  }

  return (
    <Confirmation
      title={t('deletion.title')}
      acceptLabel={t('common.delete')}
      onAccept={deleteExam}
      onCancel={onClose}
    >
      <RemovalEffect exam={exam} />
    </Confirmation>
  )
}
