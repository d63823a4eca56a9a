import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { LinkRow } from '@/components/basics/LinkRow'
import { SentenceText } from '@/components/basics/SentenceText'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { openQuestion } from '@/domain/graduation/forecast'
import { isUntouched } from '@/domain/graduation/plan'
import { creditsWarning, verdictSentence } from '@/languages/verdictText'
import { useOpenDegree } from '@/store/record'

/** It is part of the cold start, so it works out no forecast until the student has answered for one. */
export function GraduationRow() {
  const { t } = useTranslation()
  const { plan, profile } = useOpenDegree()
  const question = openQuestion(plan, profile.requiredCredits)
  const title = t(isUntouched(plan) ? 'graduation.inviteTitle' : 'graduation.title')
  const detail = question && t(isUntouched(plan) ? 'graduation.inviteText' : `graduation.ask.${question}`)
  return (
    <LinkRow testID="open-graduation" icon="school-outline" title={title} detail={detail} to="Graduation">
      {!question && <VerdictLines />}
    </LinkRow>
  )
}

function VerdictLines() {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  const sentence = verdictSentence(t, forecast, plan)
  const warning = creditsWarning(t, forecast.credits)
  return (
    <>
      <SentenceText
        testID="card-verdict"
        figureID="card-needed"
        font="meta"
        color="textSecondary"
        sentence={sentence}
      />
      {warning && <Caption color="warning">{warning}</Caption>}
    </>
  )
}
