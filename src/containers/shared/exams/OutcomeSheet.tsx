import { useTranslation } from 'react-i18next'
import type { IconName } from '@/components/basics/Icon'
import { Sheet, SheetOption } from '@/components/overlays/Sheet'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import type { Outcome } from '@/domain/planned/sittingDraft'

export type Answer = 'passed' | Outcome

export type AnswerProps = { onAnswer: (plannedId: string, answer: Answer) => void }

const ICONS: Record<Answer, IconName> = {
  passed: 'checkmark-circle-outline',
  waiting: 'hourglass-outline',
  part: 'pie-chart-outline',
  refused: 'hand-left-outline',
  failed: 'close-circle-outline',
  skipped: 'calendar-clear-outline'
}

/** Asks "How did it go?" of an exam to take. */
export function OutcomeSheet({
  exam,
  onAnswer,
  onClose
}: AnswerProps & { exam: PlannedExam; onClose: () => void }) {
  const { t } = useTranslation()
  // "Did not take it" only changes the date, so it needs one.
  const answers = (Object.keys(ICONS) as Answer[]).filter(
    (answer) => answer !== 'skipped' || exam.date !== null
  )

  function choose(answer: Answer) {
    onClose()
    onAnswer(exam.id, answer)
  }

  return (
    <Sheet title={t('sitting.namedQuestion', { name: exam.name })} onClose={onClose}>
      {answers.map((answer) => (
        <SheetOption
          key={answer}
          testID={`outcome-${answer}`}
          icon={ICONS[answer]}
          label={t(`sitting.outcome.${answer}`)}
          onPress={() => choose(answer)}
        />
      ))}
    </Sheet>
  )
}
