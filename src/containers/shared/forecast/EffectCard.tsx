import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { SentenceText } from '@/components/basics/SentenceText'
import { Panel, surfaces, WrappingRow } from '@/components/layout/Boxes'
import { type GradeChange, gradeEffectOf } from '@/domain/saving/gradeEffect'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useToday } from '@/hooks/useToday'
import { effectSentences } from '@/languages/effectText'
import { decimalText } from '@/languages/figures'
import { sentenceText } from '@/languages/sentence'
import { creditsWarning } from '@/languages/verdictText'
import { useRecord } from '@/store/record'
import { spokenChange } from '../exams/ChangePanel'

type Props = Pick<GradeChange, 'occasion' | 'before' | 'after'> & {
  withholdsVerdict?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

export function EffectCard({ occasion, before, after, withholdsVerdict, style, children }: Props) {
  const { t } = useTranslation()
  const requiredCredits = useRecord((state) => (withholdsVerdict ? null : state.profile.requiredCredits))
  const effect = gradeEffectOf({ occasion, before, after, requiredCredits, today: useToday() })
  const isWhatIf = occasion === 'whatIf'
  const isChange = !isWhatIf || before.exams.length !== after.exams.length
  const sentences = effectSentences(t, effect, isChange ? occasion : undefined)
  const warning = effect.credits && creditsWarning(t, effect.credits)
  const mean = t(`stats.${effect.mean.field}`)
  const label = occasion === 'refusal' ? t('effect.refusalLabel', { mean }) : mean
  const was = decimalText(t, effect.mean.before)
  const is = decimalText(t, effect.mean.after)
  const spoken = spokenChange(t, { label, before: was, after: is })
  useAnnouncement([spoken, ...sentences.map(sentenceText)].join('. '))

  return (
    <Panel testID="grade-effect" aria-live="polite" gap="tight" style={style}>
      <WrappingRow accessible role="group" aria-label={spoken} style={styles.mean}>
        <Caption style={surfaces.shrinking}>{label}</Caption>
        <AppText color="textSecondary">
          {isChange && `${was} → `}
          <AppText
            testID={isWhatIf ? 'what-if-mean' : undefined}
            font={isWhatIf ? 'grade' : 'figure'}
            color="primary"
          >
            {is}
          </AppText>
        </AppText>
      </WrappingRow>
      {sentences.map((sentence, index) => (
        <SentenceText
          key={index}
          testID="effect-sentence"
          font="label"
          sentence={sentence}
          figureID={isWhatIf ? 'what-if-needed' : undefined}
        />
      ))}
      {warning && <Caption color="warning">{warning}</Caption>}
      {children}
    </Panel>
  )
}

const styles = StyleSheet.create({
  mean: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 }
})
