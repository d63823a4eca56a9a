import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { ExamGroup } from '@/containers/shared/exams/ExamGroup'
import { lossesOf } from '@/domain/backups/restoring'
import { resultText } from '@/languages/examText'
import { amountText } from '@/languages/graduationText'
import type { Backup } from '@/services/storage/backupFile'
import { colors, space } from '@/theme'

type Contents = Pick<Backup, 'exams' | 'plan'>

const listsOf = ({ exams, plan }: Contents) => ({ exams, planned: plan.planned })

/** Names the exams that a restore would remove or change. */
export function RestoreLosses({ record, backup }: { record: Contents; backup: Contents }) {
  const { t } = useTranslation()
  const { lost, changed, lostPlanned } = lossesOf(listsOf(record), listsOf(backup))
  if (lost.length + changed.length + lostPlanned.length === 0)
    return <AppText testID="restore-losses">{t('restore.losesNothing')}</AppText>
  return (
    <View testID="restore-losses" style={[surfaces.card, styles.card]}>
      <ExamGroup
        title={t('restore.lost', { count: lost.length })}
        exams={lost}
        partOf={(exam) => resultText(t, exam)}
      />
      <ExamGroup
        title={t('restore.changed', { count: changed.length })}
        exams={changed}
        partOf={(exam) => resultText(t, exam)}
      />
      <ExamGroup
        title={t('restore.lostPlanned', { count: lostPlanned.length })}
        exams={lostPlanned}
        partOf={({ credits }) => amountText(t, 'credits', credits)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.small, backgroundColor: colors.warningPanel }
})
