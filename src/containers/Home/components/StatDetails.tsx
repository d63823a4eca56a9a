import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { InfoDialog } from '@/components/overlays/InfoDialog'
import { ExamGroup } from '@/containers/shared/exams/ExamGroup'
import type { Exam } from '@/domain/exams/exam'
import { type Stats, statsOf } from '@/domain/exams/statistics'
import { isCount } from '@/languages/figures'
import { colors, radii, space } from '@/theme'
import { workingGroups, workingText } from '../workingText'

type Props = { field: keyof Stats; exams: readonly Exam[]; onClose: () => void }

/** Shows how a statistic was worked out, exam by exam. */
export function StatDetails({ field, exams, onClose }: Props) {
  const { t } = useTranslation()
  return (
    <InfoDialog title={t(`stats.${field}`)} onClose={onClose}>
      <AppText color="textSecondary">{t(`working.rule.${field}`)}</AppText>
      <View style={styles.sum}>
        <AppText testID="working" font="pageTitle" color="primary" centred>
          {workingText(t, field, exams)}
        </AppText>
      </View>
      {!isCount(field) && statsOf(exams)[field] !== null && (
        <AppText font="meta" color="textSecondary">
          {t('working.ownRules')}
        </AppText>
      )}
      {workingGroups(t, field, exams).map((group) => (
        <ExamGroup key={group.title} {...group} />
      ))}
    </InfoDialog>
  )
}

const styles = StyleSheet.create({
  sum: { padding: space.card, borderRadius: radii.button, backgroundColor: colors.tint }
})
