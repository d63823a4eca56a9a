import { useTranslation } from 'react-i18next'
import { LinkRow, RowDetail } from '@/components/basics/LinkRow'
import { SentenceText } from '@/components/basics/SentenceText'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { openQuestion } from '@/domain/graduation/forecast'
import { isUntouched } from '@/domain/graduation/plan'
import { creditsWarning, verdictSentence } from '@/languages/verdictText'
import { useRecord } from '@/store/record'

/** It is part of the cold start, so it works out no forecast until the student has answered for one. */
export function GraduationRow({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const untouched = useRecord((state) => isUntouched(state.plan))
  const question = useRecord((state) => openQuestion(state.plan, state.profile.requiredCredits))
  return (
    <LinkRow
      testID="open-graduation"
      icon="school-outline"
      title={t(untouched ? 'graduation.inviteTitle' : 'graduation.title')}
      onPress={onOpen}
    >
      {question ? (
        <RowDetail>{t(untouched ? 'graduation.inviteText' : `graduation.ask.${question}`)}</RowDetail>
      ) : (
        <Verdict />
      )}
    </LinkRow>
  )
}

function Verdict() {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  const warning = creditsWarning(t, forecast.credits)
  return (
    <>
      <SentenceText
        testID="card-verdict"
        figureID="card-needed"
        font="meta"
        color="textSecondary"
        sentence={verdictSentence(t, forecast, plan)}
      />
      {warning && <RowDetail color="warning">{warning}</RowDetail>}
    </>
  )
}
