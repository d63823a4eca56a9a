import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { InfoDialog } from '@/components/overlays/InfoDialog'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { colors, radii, space } from '@/theme'
import type { Figure } from '../figures'
import { workingOf } from '../workingSteps'
import { CreditsAccount } from './CreditsAccount'

/** Shows how a graduation figure was worked out. */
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
        <View testID="working" style={styles.steps}>
          {working.steps.map(({ label, lines }) => (
            <View key={label} style={styles.step}>
              <AppText font="meta" color="textSecondary">
                {label}
              </AppText>
              <AppText font="control" color="primary">
                {lines.join('\n')}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {!!working?.note && (
        <AppText font="meta" color="textSecondary">
          {working.note}
        </AppText>
      )}
    </InfoDialog>
  )
}

const styles = StyleSheet.create({
  steps: {
    gap: space.medium,
    padding: space.medium,
    borderRadius: radii.button,
    backgroundColor: colors.tint
  },
  step: { gap: 2 }
})
