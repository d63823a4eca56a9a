import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { PinnedNote } from '@/components/feedback/PinnedNote'
import type { Exam } from '@/domain/exams/exam'
import type { ExamDraft } from '@/domain/exams/examDraft'
import { findNamesake } from '@/domain/exams/examMatching'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { useRecord } from '@/store/record'

type Props = {
  draft: ExamDraft
  examId: string
  /** Absent where the namesake is another module: for a recorded exam, and for the remainder of a planned one. */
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
