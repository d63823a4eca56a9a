import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import type { IconName } from '@/components/basics/Icon'
import { Sheet, SheetOption } from '@/components/overlays/Sheet'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import type { Outcome } from '@/domain/planned/sittingDraft'
import { isDated } from '@/domain/planned/sittings'

type Answer = 'passed' | Outcome

const ICONS: Record<Answer, IconName> = {
  passed: 'checkmark-circle-outline',
  waiting: 'hourglass-outline',
  part: 'pie-chart-outline',
  refused: 'hand-left-outline',
  failed: 'close-circle-outline',
  skipped: 'calendar-clear-outline'
}

export function OutcomeSheet({ exam, onClose }: { exam: PlannedExam; onClose: () => void }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  // "Did not take it" only changes the date, so it needs one.
  const answers = (Object.keys(ICONS) as Answer[]).filter((answer) => answer !== 'skipped' || isDated(exam))

  function choose(outcome: Answer) {
    onClose()
    if (outcome === 'passed') navigate('ExamForm', { plannedId: exam.id })
    else navigate('Sitting', { plannedId: exam.id, outcome })
  }

  return (
    <Sheet title={t('sitting.namedQuestion', { name: exam.name })} onClose={onClose}>
      {answers.map((answer) => (
        <SheetOption
          key={answer}
          testID={`outcome-${answer}`}
          icon={ICONS[answer]}
          title={t(`sitting.outcome.${answer}`)}
          onPress={() => choose(answer)}
        />
      ))}
    </Sheet>
  )
}
