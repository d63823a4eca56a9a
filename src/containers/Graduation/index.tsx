import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { FigureButton } from '@/components/basics/FigureButton'
import { LinkRow, LinkRows } from '@/components/basics/LinkRow'
import { FormBody } from '@/components/form/Form'
import { surfaces, WrappingRow } from '@/components/layout/Boxes'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { WhatIfRow } from '@/containers/shared/forecast/WhatIfRow'
import { openQuestion } from '@/domain/graduation/forecast'
import { FieldFocus } from '@/hooks/fieldFocus'
import { useReturnToTab } from '@/hooks/useReturnToTab'
import { pointsText } from '@/languages/graduationText'
import { markedFigure, sentenceParts } from '@/languages/sentence'
import { verdictSentence } from '@/languages/verdictText'
import { space, useTextWidth } from '@/theme'
import { FigureDetails } from './components/FigureDetails'
import { ForecastHero } from './components/ForecastHero'
import { GoalCard } from './components/GoalCard'
import { type FigureName, rangeFigures, recordedFigures, verdictFigure } from './figures'
import { answersSummary, plannedSummary, rulesSummary } from './planSummaries'

export function Graduation() {
  const { t } = useTranslation()
  const returnToTab = useReturnToTab()
  const [focus] = useState(() => new FieldFocus())
  const [explained, setExplained] = useState<FigureName | null>(null)
  const { plan, forecast } = useForecast()
  const question = openQuestion(plan, forecast.credits.required)
  // The questions fold only at the next visit, since the last answer may still be half typed.
  const [isAsking, setAsking] = useState(false)
  if (question && !isAsking) setAsking(true)

  const [mean, start] = recordedFigures(t, forecast, plan)
  const verdict = question ? null : forecast.verdict
  const missing = t(question ? `graduation.ask.${question}` : 'verdict.empty')
  const sentence = verdict
    ? verdictSentence(t, forecast, plan)
    : start.label + markedFigure(start.text) + missing
  const leading = verdict ? verdictFigure(t, verdict, sentenceParts(sentence).figure) : start
  const others = verdict ? [mean, start, ...rangeFigures(t, forecast)] : [mean]
  const details = [leading, ...others].find(({ name }) => name === explained)
  const figureStyle = { flexBasis: useTextWidth(100), minWidth: '45%', gap: space.line } as const

  return (
    <>
      <FormBody focus={focus}>
        <ForecastHero
          name={leading.name}
          sentence={sentence}
          credits={verdict && forecast.credits}
          onExplain={() => setExplained(leading.name)}
        />
        {isAsking ? (
          <GoalCard />
        ) : (
          <LinkRows>
            <LinkRow
              testID="graduation-answers"
              icon="flag-outline"
              title={`${t('graduation.goalTitle')}: ${pointsText(t, plan.goal)}`}
              detail={answersSummary(t, plan)}
              onPress={() => setAsking(true)}
            />
          </LinkRows>
        )}
        <WrappingRow style={surfaces.card}>
          {others.map(({ name, label, text, mark, openGrade }) => (
            <FigureButton
              key={name}
              testID={`graduation-${name}`}
              look="card"
              label={label}
              text={text}
              remark={openGrade && mark?.lodePossible ? ` ${t('graduation.lodePossible')}` : ''}
              onPress={() => setExplained(name)}
              style={figureStyle}
            />
          ))}
          <Caption style={surfaces.wholeRow}>{t('home.tapHint')}</Caption>
        </WrappingRow>
        <LinkRows>
          <WhatIfRow />
          <LinkRow
            testID="open-planned"
            icon="calendar-outline"
            title={t('planned.title')}
            detail={plannedSummary(t, plan)}
            onPress={() => returnToTab({ screen: 'Exams', params: { segment: 'toTake' } })}
          />
          <LinkRow
            testID="open-rules"
            icon="options-outline"
            title={t('rules.title')}
            detail={rulesSummary(t, plan)}
            to="CourseRules"
          />
        </LinkRows>
      </FormBody>
      {details && <FigureDetails figure={details} onClose={() => setExplained(null)} />}
    </>
  )
}
