import { useTranslation } from 'react-i18next'
import { Card } from '@/components/layout/Boxes'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import { RemovalEffect } from '@/containers/shared/exams/RemovalEffect'
import { ChangePrompt, type PromptProps } from '@/containers/shared/record/ChangePrompt'
import type { Exam } from '@/domain/exams/exam'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { record } from '@/store/record'

export function DeleteExamPrompt({ exam, ...prompt }: PromptProps & { exam: Exam }) {
  const { t } = useTranslation()
  return (
    <ChangePrompt {...prompt} title={t('deletion.title')} change={() => record.deleteExam(exam.id)}>
      <RemovalEffect exam={exam} />
    </ChangePrompt>
  )
}

export function DeletePlannedPrompt({ exam, ...prompt }: PromptProps & { exam: PlannedExam }) {
  const { t } = useTranslation()
  return (
    <ChangePrompt {...prompt} title={t('planned.deleteTitle')} change={() => record.deletePlanned(exam.id)}>
      <Card>
        <PlannedSummary exam={exam} />
      </Card>
    </ChangePrompt>
  )
}
