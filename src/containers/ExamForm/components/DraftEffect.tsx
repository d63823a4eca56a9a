import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Panel } from '@/components/layout/Boxes'
import { EffectCard } from '@/containers/shared/forecast/EffectCard'
import { limitWords } from '@/containers/shared/record/withErrorToast'
import type { DegreeValues } from '@/domain/degrees/degree'
import { openQuestion } from '@/domain/graduation/forecast'
import { sideOf } from '@/domain/saving/gradeEffect'
import { sizes, space } from '@/theme'
import type { usePreview } from '../hooks/usePreview'

type Props = {
  degree: DegreeValues
  preview: ReturnType<typeof usePreview>
  /** It is given while the link is in question. The verdict depends on the answer, so the card holds it back. */
  onChooseLink?: () => void
  onRefuse?: () => unknown
}

export function DraftEffect({ degree, preview, onChooseLink, onRefuse }: Props) {
  const { t } = useTranslation()
  if (!preview || preview.problem)
    return (
      <Panel testID="grade-effect">
        <Caption>
          {preview ? t(`recordError.${preview.problem}`, limitWords(t)) : t('form.effectPending')}
        </Caption>
      </Panel>
    )
  const asksLink = onChooseLink && !openQuestion(degree.plan, degree.profile.requiredCredits)
  const action = { look: 'bare', style: styles.action } as const
  return (
    <EffectCard
      occasion="saving"
      before={degree}
      after={sideOf(preview, degree.plan)}
      withholdsVerdict={!!onChooseLink}
    >
      {asksLink && (
        <Button {...action} testID="effect-link" label={t('link.forVerdict')} onPress={onChooseLink} />
      )}
      {onRefuse && (
        <Button {...action} testID="refuse-grade" label={t('sitting.refuse')} onPress={onRefuse} />
      )}
    </EffectCard>
  )
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'flex-start',
    minHeight: sizes.touch,
    paddingHorizontal: 0,
    marginVertical: -space.small
  }
})
