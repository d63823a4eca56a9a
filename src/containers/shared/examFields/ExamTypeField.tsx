import { useTranslation } from 'react-i18next'
import { RadioField } from '@/components/form/RadioField'
import { EXAM_TYPES, type ExamType } from '@/domain/exams/exam'

export function ExamTypeField(choice: {
  error?: string
  selected: ExamType
  onChoose: (type: ExamType) => void
}) {
  const { t } = useTranslation()
  const labelOf = (type: ExamType) => t(`examType.${type}`)
  return (
    <RadioField
      {...choice}
      field="examType"
      label={t('form.examType')}
      values={EXAM_TYPES}
      labelOf={labelOf}
    />
  )
}
