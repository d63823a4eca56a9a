import { useTranslation } from 'react-i18next'
import { AppText, Caption } from '@/components/basics/AppText'
import { Panel, Stack } from '@/components/layout/Boxes'
import { InfoDialog } from '@/components/overlays/Dialog'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import type { Figure } from '../figures'
import { workingOf } from '../workingSteps'
import { CreditsAccount } from './CreditsAccount'

export function FigureDetails({ figure, onClose }: { figure: Figure; onClose: () => void }) {
  const { t } = useTranslation()
  const { exams, plan, forecast } = useForecast()
  const nameOf = (id: string | null) =>
    [...plan.planned, ...exams].find((exam) => exam.id === id)?.name ?? t('graduation.working.restExam')
  const working = figure.mark && workingOf(t, figure, figure.mark, { plan, nameOf })
  const coversDegree = figure.name !== 'mean' && figure.name !== 'start'

  return (
    <InfoDialog title={working ? `${figure.label}: ${figure.text}` : figure.label} onClose={onClose}>
      <AppText color="textSecondary">{working?.intro ?? t('working.noGrades')}</AppText>
      {coversDegree && <CreditsAccount credits={forecast.credits} color="textSecondary" />}
      {working && (
        <Panel testID="working" gap="medium">
          {working.steps.map(({ label, lines }) => (
            <Stack key={label} gap="line">
              <Caption>{label}</Caption>
              <AppText font="control" color="primary">
                {lines.join('\n')}
              </AppText>
            </Stack>
          ))}
        </Panel>
      )}
      {!!working?.note && <Caption>{working.note}</Caption>}
    </InfoDialog>
  )
}
