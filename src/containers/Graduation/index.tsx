import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { FormBody } from '@/components/form/FormBody'
import { surfaces } from '@/components/layout/surfaces'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { openQuestion } from '@/domain/graduation/forecast'
import { FieldFocus } from '@/hooks/fieldFocus'
import { assumptionsOf } from '@/languages/verdictText'
import { colors } from '@/theme'
import { FigureButton } from './components/FigureButton'
import { FigureDetails } from './components/FigureDetails'
import { ForecastHero } from './components/ForecastHero'
import { GoalCard } from './components/GoalCard'
import { PlannedCard } from './components/PlannedCard'
import { RulesCard } from './components/RulesCard'
import { type FigureName, figuresOf, leadingFigure } from './figures'

type Props = { onOpenRules: () => void; onOpenPlanned: () => void }

export function Graduation({ onOpenRules, onOpenPlanned }: Props) {
  const { t } = useTranslation()
  const [focus] = useState(() => new FieldFocus())
  const [explained, setExplained] = useState<FigureName | null>(null)
  const { plan, forecast } = useForecast()
  const figures = figuresOf(t, forecast, plan)
  const leading = leadingFigure(figures, forecast, plan)
  const details = figures.find(({ name }) => name === explained)
  // Until there is an answer, nothing above says what the figures below take for granted.
  const notes = openQuestion(forecast, plan) ? assumptionsOf(t, forecast, plan) : []
  return (
    <View style={styles.page}>
      <FormBody focus={focus}>
        <ForecastHero figure={leading} onExplain={setExplained} />
        <GoalCard />
        <View style={[surfaces.card, surfaces.wrappingRow]}>
          {figures.map(
            (figure) =>
              figure !== leading && (
                <FigureButton key={figure.name} figure={figure} onExplain={setExplained} />
              )
          )}
          <AppText font="meta" color="textSecondary" style={styles.notes}>
            {[...notes, t('home.tapHint')].join(' ')}
          </AppText>
        </View>
        <PlannedCard onOpen={onOpenPlanned} />
        <RulesCard onOpen={onOpenRules} />
      </FormBody>
      {details && <FigureDetails figure={details} onClose={() => setExplained(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  notes: { width: '100%' }
})
