import { useTranslation } from 'react-i18next'
import type { FieldProps } from '@/components/form/Field'
import type { FormInputProps } from '@/components/form/FormInput'
import { InputField } from '@/components/form/InputField'
import { type ChoiceProps, RadioField } from '@/components/form/RadioGroup'
import { EXAM_TYPES, type ExamType } from '@/domain/exams/exam'

export function NameField(input: Omit<FormInputProps, 'label'>) {
  const { t } = useTranslation()
  return (
    <InputField {...input} label={t('form.name')} placeholder={t('form.namePlaceholder')} next="credits" />
  )
}

export function NotesField(input: Omit<FormInputProps, 'label'>) {
  const { t } = useTranslation()
  return <InputField {...input} label={t('form.notes')} multiline style={{ height: 96 }} />
}

export function ExamTypeField(
  choice: Omit<FieldProps & ChoiceProps<ExamType>, 'label' | 'values' | 'labelOf'>
) {
  const { t } = useTranslation()
  const labelOf = (type: ExamType) => t(`examType.${type}`)
  return <RadioField {...choice} label={t('form.examType')} values={EXAM_TYPES} labelOf={labelOf} />
}
