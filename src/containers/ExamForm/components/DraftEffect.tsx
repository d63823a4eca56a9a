import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/surfaces'
import { EffectCard } from '@/containers/shared/forecast/EffectCard'
import type { DegreeValues } from '@/domain/degrees/degree'
import { openQuestion } from '@/domain/graduation/forecast'
import { sideOf } from '@/domain/saving/gradeEffect'
import type { Saved } from '@/domain/saving/saveExam'
import { sizes, space } from '@/theme'

type Props = {
  degree: DegreeValues
  preview?: Saved
  /** It is given while the link is in question. The verdict depends on the answer, so the card holds it back. */
  onChooseLink?: () => void
  /** It is given if the grade can be refused. */
  onRefuse?: () => unknown
}

/** Shows what saving the draft would do. */
export function DraftEffect({ degree, preview, onChooseLink, onRefuse }: Props) {
  const { t } = useTranslation()
  const { requiredCredits } = degree.profile
  if (!preview)
    return (
      <View testID="grade-effect" style={surfaces.panel}>
        <AppText font="meta" color="textSecondary">
          {t('form.effectPending')}
        </AppText>
      </View>
    )
  return (
    <EffectCard
      occasion="saving"
      before={degree}
      after={sideOf(preview, degree.plan)}
      requiredCredits={onChooseLink ? null : requiredCredits}
    >
      {onChooseLink && !openQuestion(degree.plan, requiredCredits) && (
        <Button
          testID="effect-link"
          look="bare"
          label={t('link.forVerdict')}
          onPress={onChooseLink}
          style={styles.action}
        />
      )}
      {onRefuse && (
        <Button
          testID="refuse-grade"
          look="bare"
          label={t('sitting.refuse')}
          onPress={onRefuse}
          style={styles.action}
        />
      )}
    </EffectCard>
  )
}

const styles = StyleSheet.create({
  // Its target reaches into the card's padding.
  action: {
    alignSelf: 'flex-start',
    minHeight: sizes.touch,
    paddingHorizontal: 0,
    marginVertical: -space.small
  }
})
