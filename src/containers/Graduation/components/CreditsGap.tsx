import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { RadioField } from '@/components/form/RadioField'
import { surfaces } from '@/components/layout/surfaces'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { MAX_PLANNED } from '@/domain/graduation/plan'
import { filledUpTo, FILLER_CREDITS } from '@/domain/graduation/plannedExams'
import { newExamId, record, useRecord } from '@/store/record'
import { space } from '@/theme'
import { useCredits } from '../hooks/useCredits'

const COMMON_DEGREE_CREDITS = [120, 180, 300, 360]

/** Compares the earned and planned credits with the degree's, and offers to fill what is missing. */
export function CreditsGap() {
  const { t } = useTranslation()
  const credits = useCredits()
  const hasRoom = useRecord((state) => state.plan.planned.length < MAX_PLANNED)

  if (!credits) {
    return (
      <View style={surfaces.card}>
        <RadioField<number>
          field="degreeCredits"
          label={t('planned.requiredQuestion')}
          hint={t('planned.requiredHint')}
          values={COMMON_DEGREE_CREDITS}
          labelOf={String}
          selected={null}
          onChoose={(requiredCredits) => withErrorToast(record.saveProfile({ requiredCredits }))}
        />
      </View>
    )
  }

  const { required, earned, planned, gap } = credits
  const canFill = gap > 0 && hasRoom
  const naming = { newId: newExamId, nameOf: (number: number) => t('planned.fillerName', { number }) }
  const fill = () => withErrorToast(record.updatePlan((plan) => filledUpTo(plan, required - earned, naming)))
  const notes = [
    canFill && t('planned.fillHint', { credits: FILLER_CREDITS }),
    gap < 0 && planned > 0 && t('planned.surplus'),
    (canFill || planned > 0) && t('planned.markUngraded')
  ].filter(Boolean)

  return (
    <View testID="credits-gap" style={[surfaces.card, styles.card]}>
      <AppText font="control">{t('planned.coverage', { earned, planned, required })}</AppText>
      {notes.length > 0 && (
        <AppText font="meta" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
      {canFill && (
        <Button
          testID="fill-credits"
          label={t('planned.fill', { count: gap })}
          preventDoubleTap
          onPress={fill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.small }
})
