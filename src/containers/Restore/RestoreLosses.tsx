import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { ExamGroup } from '@/containers/shared/exams/ExamGroup'
import type { Losses } from '@/domain/backups/restoring'
import { dayText } from '@/languages/dates'
import { deadlineTitle } from '@/languages/deadlineText'
import { resultText } from '@/languages/examText'
import { plannedDetails } from '@/languages/plannedText'
import { colors, space } from '@/theme'

/** Names what a restore would remove or change. */
export function RestoreLosses({ losses }: { losses: Losses }) {
  const { t } = useTranslation()
  if (Object.values(losses).every(({ lost, changed }) => lost.length + changed.length === 0))
    return <AppText testID="restore-losses">{t('restore.losesNothing')}</AppText>

  const { exams, planned } = losses
  const deadlines = [...losses.deadlines.lost, ...losses.deadlines.changed]
  return (
    <View testID="restore-losses" style={[surfaces.card, styles.card]}>
      {(['lost', 'changed'] as const).map((fate) => (
        <ExamGroup
          key={fate}
          title={t(`restore.${fate}`, { count: exams[fate].length })}
          exams={exams[fate]}
          partOf={(exam) => resultText(t, exam)}
        />
      ))}
      {(['lost', 'changed'] as const).map((fate) => (
        <ExamGroup
          key={fate}
          title={t(`restore.${fate}Planned`, { count: planned[fate].length })}
          exams={planned[fate]}
          partOf={(exam) => plannedDetails(t, exam)}
        />
      ))}
      <ExamGroup
        title={t('restore.deadlines', { count: deadlines.length })}
        exams={deadlines.map((deadline) => ({ ...deadline, name: deadlineTitle(t, deadline) }))}
        partOf={({ by }) => dayText(t, by)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.small, backgroundColor: colors.warningPanel }
})
