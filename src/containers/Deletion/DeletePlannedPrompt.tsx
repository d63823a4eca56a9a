import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { Confirmation } from '@/components/overlays/Confirmation'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { record } from '@/store/record'

type Props = { exam: PlannedExam; onClose: () => void; onDeleted?: () => void }

export function DeletePlannedPrompt({ exam, onClose, onDeleted }: Props) {
  const { t } = useTranslation()

  async function deleteExam() {
    const deleted = await withErrorToast(record.deletePlanned(exam.id))
    onClose()
    if (deleted) onDeleted?.()
  }

  return (
    <Confirmation
      title={t('planned.deleteTitle')}
      acceptLabel={t('common.delete')}
      onAccept={deleteExam}
      onCancel={onClose}
    >
      <View style={surfaces.card}>
        <PlannedSummary exam={exam} />
      </View>
    </Confirmation>
  )
}
