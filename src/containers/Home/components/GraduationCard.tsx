import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { LinkCard } from '@/components/basics/LinkCard'
import { surfaces } from '@/components/layout/surfaces'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { statsOf } from '@/domain/exams/statistics'
import { openQuestion } from '@/domain/graduation/forecast'
import { isUntouched, leadingStats } from '@/domain/graduation/plan'
import { statText } from '@/languages/figures'
import { figureText, finalRangeText } from '@/languages/graduationText'
import { assumptionsOf, surplusText, verdictFigure } from '@/languages/verdictText'
import { useRecord } from '@/store/record'
import { space } from '@/theme'

/** Part of the cold start, so it imports no form, and works nothing out until there is a plan. */
export function GraduationCard({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const untouched = useRecord((state) => isUntouched(state.plan))
  return (
    <LinkCard
      testID="open-graduation"
      icon={untouched ? 'school-outline' : undefined}
      title={t(untouched ? 'graduation.inviteTitle' : 'graduation.title')}
      onPress={onOpen}
    >
      {untouched ? (
        <AppText font="meta" color="textSecondary">
          {t('graduation.inviteText')}
        </AppText>
      ) : (
        <Figures />
      )}
    </LinkCard>
  )
}

function Figures() {
  const { t } = useTranslation()
  const { exams, plan, forecast } = useForecast()
  const start = figureText(t, forecast.current?.start)
  const answer = forecast.verdict
    ? { testID: 'card-needed', ...verdictFigure(t, forecast.verdict, plan.rules) }
    : { testID: 'card-final', label: t('graduation.final'), text: finalRangeText(forecast) }
  // The hero above shows the base already.
  const isBase = start === statText(t, statsOf(exams), leadingStats(plan).base)
  // Without a goal there is still a range of marks. Without the other answers, a figure would mislead.
  const question = openQuestion(forecast, plan)
  const asks = question === 'credits' || question === 'thesis'
  const figures = [
    ...(isBase ? [] : [{ testID: 'card-start', label: t('graduation.start'), text: start }]),
    ...(asks ? [] : [answer])
  ]
  const surplus = !asks && surplusText(t, forecast)
  const notes = asks ? [t(`graduation.ask.${question}`)] : assumptionsOf(t, forecast, plan)
  return (
    <>
      <View style={[surfaces.wrappingRow, styles.figures]}>
        {figures.map(({ testID, label, text }) => (
          <View key={testID} style={styles.figure}>
            <AppText font="meta" color="textSecondary">
              {label}
            </AppText>
            <AppText testID={testID} font="figure" color="primary">
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {surplus && (
        <AppText font="meta" color="warning">
          {surplus}
        </AppText>
      )}
      {notes.length > 0 && (
        <AppText font="meta" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  figures: { rowGap: space.tight },
  figure: { flexGrow: 1, maxWidth: '100%' }
})
