import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { Confirmation } from '@/components/overlays/Confirmation'
import { ExamSummary } from '@/containers/shared/exams/ExamSummary'
import { StatChange } from '@/containers/shared/exams/StatChange'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { recordWith } from '@/domain/changes'
import type { Exam } from '@/domain/exams/exam'
import { statsOf } from '@/domain/exams/statistics'
import { leadingStats } from '@/domain/graduation/plan'
import { currentRecord, record } from '@/store/record'

type Props = { exam: Exam; onClose: () => void; onDeleted?: () => void }

/** The one confirmation behind every way to delete an exam. */
export function DeleteExamPrompt({ exam, onClose, onDeleted }: Props) {
  const { t } = useTranslation()
  // The question describes the record as it was asked about, and is not drawn again for its own answer.
  const [{ exams, plan }] = useState(currentRecord)
  const stored = exams.find(({ id }) => id === exam.id)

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
      <View style={surfaces.card}>
        <ExamSummary exam={stored ?? exam} />
      </View>
      <StatChange
        testID="delete-effect"
        fields={[leadingStats(plan).mean, 'totalCredits']}
        before={statsOf(exams)}
        after={statsOf(recordWith(exams, exam.id, null))}
      />
    </Confirmation>
  )
}
