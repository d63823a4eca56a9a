import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { ExamGroup } from '@/containers/shared/exams/ExamGroup'
import type { Losses } from '@/domain/backups/restoring'
import type { Degree } from '@/domain/degrees/degree'
import { dayText } from '@/languages/dates'
import { deadlineTitle } from '@/languages/deadlineText'
import { degreeName } from '@/languages/degreeText'
import { resultText } from '@/languages/examText'
import { plannedDetails } from '@/languages/plannedText'
import { colors, space } from '@/theme'
import { detailText } from './detailText'

/** Two degrees can hold the same id, which a list cannot take as a key twice. */
const numbered = <Item,>(items: Item[]) => items.map((item, index) => ({ ...item, id: String(index) }))

/** Names what a restore would remove or change. */
export function RestoreLosses({ record, losses }: { record: readonly Degree[]; losses: Losses }) {
  const { t } = useTranslation()
  const { details, ...lists } = losses
  const keepsLists = Object.values(lists).every(({ lost, changed }) => lost.length + changed.length === 0)
  if (keepsLists && details.length === 0)
    return <AppText testID="restore-losses">{t('restore.losesNothing')}</AppText>

  const { exams, planned } = losses
  const deadlines = numbered([...losses.deadlines.lost, ...losses.deadlines.changed])
  return (
    <View testID="restore-losses" style={[surfaces.card, styles.card]}>
      {(['lost', 'changed'] as const).map((fate) => (
        <ExamGroup
          key={fate}
          title={t(`restore.${fate}`, { count: exams[fate].length })}
          exams={numbered(exams[fate])}
          partOf={(exam) => resultText(t, exam)}
        />
      ))}
      {(['lost', 'changed'] as const).map((fate) => (
        <ExamGroup
          key={fate}
          title={t(`restore.${fate}Planned`, { count: planned[fate].length })}
          exams={numbered(planned[fate])}
          partOf={(exam) => plannedDetails(t, exam)}
        />
      ))}
      <ExamGroup
        title={t('restore.deadlines', { count: deadlines.length })}
        exams={deadlines.map((deadline) => ({ ...deadline, name: deadlineTitle(t, deadline) }))}
        partOf={({ by }) => dayText(t, by)}
      />
      {record.map(({ id }) => {
        const texts = details.filter(({ degree }) => degree.id === id).map((lost) => detailText(t, lost))
        const title = t('restore.details', { count: texts.length })
        return (
          <ExamGroup
            key={id}
            title={record.length > 1 ? `${degreeName(t, record, id)}: ${title}` : title}
            exams={texts.map(([name, value]) => ({ id: name, name, value }))}
            partOf={({ value }) => value}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.small, backgroundColor: colors.warningPanel }
})
