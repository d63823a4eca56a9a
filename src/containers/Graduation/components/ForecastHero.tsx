import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Hero } from '@/components/layout/Hero'
import { surfaces } from '@/components/layout/surfaces'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { colors, space, useTextScale } from '@/theme'
import { leadSentence } from '../leadSentence'
import { type ExplainProps, FigureButton } from './FigureButton'

export function ForecastHero({ onExplain }: ExplainProps) {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  // Room for two lines, so that a short sentence does not move the controls below.
  const minHeight = 42 * useTextScale()
  const outcomes = forecast.open ? (['withAll18', 'withAllLode'] as const) : (['final'] as const)
  return (
    <Hero>
      <AppText
        testID="graduation-lead"
        aria-live="polite"
        font="pageTitle"
        color="onPrimary"
        style={[styles.lead, { minHeight }]}
      >
        {leadSentence(t, forecast, plan)}
      </AppText>
      <FigureButton name="mean" onExplain={onExplain} />
      <FigureButton name="start" onExplain={onExplain} />
      <View style={[surfaces.wrappingRow, styles.outcomes]}>
        {outcomes.map((name) => (
          <FigureButton key={name} name={name} onExplain={onExplain} />
        ))}
      </View>
    </Hero>
  )
}

const styles = StyleSheet.create({
  lead: { width: '100%' },
  outcomes: { width: '100%', paddingTop: space.medium, borderTopWidth: 1, borderColor: colors.primarySoft }
})
