import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { SentenceText } from '@/components/basics/SentenceText'
import { surfaces } from '@/components/layout/surfaces'
import { type GradeChange, gradeEffectOf } from '@/domain/saving/gradeEffect'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useToday } from '@/hooks/useToday'
import { effectSentences } from '@/languages/effectText'
import { decimalText, spokenFigure } from '@/languages/figures'
import { sentenceText } from '@/languages/sentence'
import { creditsWarning } from '@/languages/verdictText'
import { space } from '@/theme'

type Props = Omit<GradeChange, 'today'> & { style?: StyleProp<ViewStyle>; children?: ReactNode }

/** Shows what a grade does: the leading mean before and after, and a sentence about what matters most. */
export function EffectCard({ occasion, before, after, requiredCredits, style, children }: Props) {
  const { t } = useTranslation()
  const effect = gradeEffectOf({ occasion, before, after, requiredCredits, today: useToday() })
  const isWhatIf = occasion === 'whatIf'
  const isChange = !isWhatIf || before.exams.length !== after.exams.length
  const sentences = effectSentences(t, effect, isChange ? occasion : undefined)
  const warning = effect.credits && creditsWarning(t, effect.credits)
  const mean = t(`stats.${effect.mean.field}`)
  const label = occasion === 'refusal' ? t('effect.refusalLabel', { mean }) : mean
  const [was, is] = [decimalText(t, effect.mean.before), decimalText(t, effect.mean.after)]
  const spoken = t('common.beforeAfter', { label, before: spokenFigure(t, was), after: spokenFigure(t, is) })
  useAnnouncement([spoken, ...sentences.map(sentenceText)].join('. '))

  return (
    <View testID="grade-effect" aria-live="polite" style={[surfaces.panel, styles.card, style]}>
      <View accessible role="group" aria-label={spoken} style={[surfaces.wrappingRow, styles.mean]}>
        <AppText font="meta" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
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
      </View>
      {sentences.map((sentence) => (
        <SentenceText
          key={sentence.lead}
          testID="effect-sentence"
          font="label"
          sentence={sentence}
          figureID={isWhatIf ? 'what-if-needed' : undefined}
        />
      ))}
      {warning && (
        <AppText font="meta" color="warning">
          {warning}
        </AppText>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.tight },
  mean: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
  label: { maxWidth: '100%' }
})
