import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { Hero } from '@/components/layout/Boxes'
import type { DegreeCredits } from '@/domain/graduation/degreeCredits'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { sentenceParts, sentenceText } from '@/languages/sentence'
import { creditsWarning } from '@/languages/verdictText'
import { useTextScale } from '@/theme'
import type { FigureName } from '../figures'
import { CreditsAccount } from './CreditsAccount'

type Props = { name: FigureName; sentence: string; credits: DegreeCredits | null; onExplain: () => void }

export function ForecastHero({ name, sentence, credits, onExplain }: Props) {
  const { t } = useTranslation()
  const { lead, figure, tail } = sentenceParts(sentence)
  const warning = credits && creditsWarning(t, credits)
  // This leaves room for two lines, so that a shorter sentence does not move the controls below.
  const minHeight = 36 * useTextScale()
  useAnnouncement(sentenceText(sentence))
  return (
    <Hero>
      <Tappable
        testID="graduation-lead"
        aria-live="polite"
        accessibilityHint={t('home.tapHint')}
        onPress={onExplain}
      >
        <AppText font="control" color="onPrimary">
          {lead}
        </AppText>
        <AppText testID={`graduation-${name}`} font="hero" color="onPrimary">
          {figure}
        </AppText>
        <AppText font="control" color="onPrimary" style={{ minHeight }}>
          {tail.trimStart()}
        </AppText>
      </Tappable>
      {warning && (
        <>
          <AppText testID="graduation-surplus" font="section" color="gold">
            {warning}
          </AppText>
          <CreditsAccount credits={credits} color="onPrimary" />
        </>
      )}
    </Hero>
  )
}
