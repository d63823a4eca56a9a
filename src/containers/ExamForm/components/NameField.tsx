import { useTranslation } from 'react-i18next'
import { InputField } from '@/components/form/InputField'
import { hasNamesake } from '@/domain/examMatching'
import { useRecord } from '@/store/record'
import type { ExamDraftForm } from '../hooks/useExamForm'

type Props = { form: ExamDraftForm; examId: string; autoFocus: boolean }

export function NameField({ form, examId, autoFocus }: Props) {
  const { t } = useTranslation()
  const isDuplicate = useRecord((state) => hasNamesake(state.exams, form.draft, examId))
  return (
    <InputField
      {...form.typed('name')}
      label={t('form.name')}
      placeholder={t('form.namePlaceholder')}
      warning={isDuplicate ? t('form.duplicate') : undefined}
      autoFocus={autoFocus}
      autoCapitalize="sentences"
      next="credits"
    />
  )
}
