import { useTranslation } from 'react-i18next'
import { PinnedNote } from '@/components/feedback/PinnedNote'
import type { ExamDraft } from '@/domain/exams/examDraft'
import { hasDuplicate } from '@/domain/exams/examMatching'
import { useRecord } from '@/store/record'

type Props = Pick<ExamDraft, 'name' | 'date'> & { examId: string }

export function DuplicateWarning({ examId, ...draft }: Props) {
  const { t } = useTranslation()
  const isDuplicate = useRecord((state) => hasDuplicate(state.exams, draft, examId))
  return isDuplicate && <PinnedNote testID="duplicate-warning" warns text={t('form.duplicate')} />
}
