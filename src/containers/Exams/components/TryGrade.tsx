import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { InfoDialog } from '@/components/overlays/InfoDialog'
import { ExpectedGrade } from '@/containers/shared/forecast/ExpectedGrade'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { PlannedExam } from '@/domain/graduation/plan'
import { markText } from '@/languages/degreeText'
import { forecastSentence, surplusText } from '@/languages/verdictText'
import { record } from '@/store/record'

/** Each grade that is tapped becomes the expected one, and the verdict follows. */
export function TryGrade({ exam, onClose }: { exam: PlannedExam; onClose: () => void }) {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  const { id, name, graded, grade, lode } = exam
  return (
    <InfoDialog atTop title={`${t('planned.tryGrade')}: ${name}`} onClose={onClose}>
      <ExpectedGrade
        graded={graded}
        grade={grade}
        lode={lode}
        onChoose={(chosen) => withErrorToast(record.editPlanned(id, chosen))}
      />
      <AppText testID="tried-outcome" aria-live="polite" font="control" color="primary">
        {plan.finished
          ? t('degrees.finishedWith', { mark: markText(t, plan.finished) })
          : [forecastSentence(t, forecast, plan), surplusText(t, forecast)].filter(Boolean).join(' ')}
      </AppText>
    </InfoDialog>
  )
}
