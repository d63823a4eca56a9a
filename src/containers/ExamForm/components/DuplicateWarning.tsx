import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { PinnedNote } from '@/containers/shared/examFields/PinnedNote'
import type { Exam } from '@/domain/exams/exam'
import type { ExamDraft } from '@/domain/exams/examDraft'
import { findNamesake } from '@/domain/exams/examMatching'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { useRecord } from '@/store/record'

type Props = {
  draft: ExamDraft
  examId: string
  /** Absent for a recorded exam, which is no retake: its namesake is another module, and would point back at it. */
  onRetake?: (recorded: Exam) => void
}

/** The same date is likely a double, and another date may be a retake. */
export function DuplicateWarning({ draft, examId, onRetake }: Props) {
  const { t } = useTranslation()
  const namesake = useRecord((state) => findNamesake(state.exams, draft, examId))
  const sameDate = namesake?.date === draft.date
  if (!namesake || !(sameDate || onRetake)) return null

  return (
    <PinnedNote
      testID="duplicate-warning"
      warns={sameDate}
      text={
        sameDate
          ? t('form.duplicate')
          : t('form.namesake', { date: dayText(t, namesake.date), result: resultText(t, namesake) })
      }
      action={
        onRetake && (
          <Button
            testID="open-duplicate"
            look="bare"
            label={t('form.openRecorded')}
            accessibilityHint={namesake.name}
            onPress={() => onRetake(namesake)}
          />
        )
      }
    />
  )
}
