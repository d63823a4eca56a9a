import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Hero } from '@/components/layout/Hero'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { openQuestion } from '@/domain/graduation/forecast'
import { forecastSentence, surplusText } from '@/languages/verdictText'
import { colors, space, useTextScale } from '@/theme'
import type { Figure } from '../figures'
import { CreditsAccount } from './CreditsAccount'
import { type ExplainProps, FigureButton } from './FigureButton'

/** The answer or, until there is one, the starting mark and the next question. */
export function ForecastHero({ figure, onExplain }: ExplainProps & { figure: Figure }) {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  const question = openQuestion(forecast, plan)
  const surplus = surplusText(t, forecast)
  // Room for three lines, so that a shorter sentence does not move the controls below.
  const minHeight = 57 * useTextScale()
  return (
    <Hero>
      <View style={styles.column}>
        <FigureButton leads figure={figure} onExplain={onExplain} />
        {surplus && (
          <AppText testID="graduation-surplus" font="section" color="onPrimary">
            {surplus}
          </AppText>
        )}
        <AppText
          testID="graduation-lead"
          aria-live="polite"
          font="control"
          color="onPrimary"
          style={{ minHeight }}
        >
          {question ? t(`graduation.ask.${question}`) : forecastSentence(t, forecast, plan)}
        </AppText>
        <View style={styles.account}>
          <CreditsAccount credits={forecast.credits} />
        </View>
      </View>
    </Hero>
  )
}

const styles = StyleSheet.create({
  column: { width: '100%', gap: space.tight },
  account: { paddingTop: space.small, borderTopWidth: 1, borderColor: colors.primarySoft }
})
