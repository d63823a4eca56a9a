import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { LinkRows } from '@/components/basics/LinkRow'
import { FormBody } from '@/components/form/FormBody'
import { surfaces } from '@/components/layout/surfaces'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { WhatIfRow } from '@/containers/shared/forecast/WhatIfRow'
import { openQuestion } from '@/domain/graduation/forecast'
import { FieldFocus } from '@/hooks/fieldFocus'
import { verdictSentence } from '@/languages/verdictText'
import { colors } from '@/theme'
import { AnswersRow } from './components/AnswersRow'
import { FigureButton } from './components/FigureButton'
import { FigureDetails } from './components/FigureDetails'
import { ForecastHero } from './components/ForecastHero'
import { GoalCard } from './components/GoalCard'
import { PlannedRow } from './components/PlannedRow'
import { RulesRow } from './components/RulesRow'
import { type FigureName, rangeFigures, recordedFigures, verdictFigure } from './figures'

type Props = { onOpenWhatIf: () => void; onOpenRules: () => void; onOpenPlanned: () => void }

export function Graduation({ onOpenWhatIf, onOpenRules, onOpenPlanned }: Props) {
  const { t } = useTranslation()
  const [focus] = useState(() => new FieldFocus())
  const [explained, setExplained] = useState<FigureName | null>(null)
  const { plan, forecast } = useForecast()
  const question = openQuestion(plan, forecast.credits.required)

  // The questions fold only at the next visit, since the last answer may still be half typed.
  const [isAsking, setAsking] = useState(false)
  if (question && !isAsking) setAsking(true)

  const [mean, start] = recordedFigures(t, forecast, plan)
  const verdict = question ? null : forecast.verdict
  const sentence = verdict
    ? verdictSentence(t, forecast, plan)
    : {
        lead: start.label,
        figure: start.text,
        tail: t(question ? `graduation.ask.${question}` : 'verdict.empty')
      }
  const leading = verdict ? verdictFigure(t, verdict, sentence.figure) : start
  const others = verdict ? [mean, start, ...rangeFigures(t, forecast)] : [mean]
  const details = [leading, ...others].find(({ name }) => name === explained)

  return (
    <View style={styles.page}>
      <FormBody focus={focus}>
        <ForecastHero
          name={leading.name}
          sentence={sentence}
          credits={verdict ? forecast.credits : undefined}
          onExplain={setExplained}
        />
        {isAsking ? (
          <GoalCard />
        ) : (
          <LinkRows>
            <AnswersRow onUnfold={() => setAsking(true)} />
          </LinkRows>
        )}
        <View style={[surfaces.card, surfaces.wrappingRow]}>
          {others.map((figure) => (
            <FigureButton key={figure.name} figure={figure} onExplain={setExplained} />
          ))}
          <AppText font="meta" color="textSecondary" style={styles.hint}>
            {t('home.tapHint')}
          </AppText>
        </View>
        <LinkRows>
          <WhatIfRow onOpen={onOpenWhatIf} />
          <PlannedRow onOpen={onOpenPlanned} />
          <RulesRow onOpen={onOpenRules} />
        </LinkRows>
      </FormBody>
      {details && <FigureDetails figure={details} onClose={() => setExplained(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  hint: { width: '100%' }
})
