import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Card } from '@/components/layout/Boxes'
import { ExamGroup } from '@/containers/shared/exams/ExamLists'
import type { Losses } from '@/domain/backups/restoring'
import type { Degree } from '@/domain/degrees/degree'
import { colors } from '@/theme'
import { lossGroups } from './lossText'

export function RestoreLosses({ record, losses }: { record: readonly Degree[]; losses: Losses }) {
  const { t } = useTranslation()
  const groups = lossGroups(t, record, losses)
  if (groups.length === 0) return <AppText testID="restore-losses">{t('restore.losesNothing')}</AppText>
  return (
    <Card testID="restore-losses" gap="small" style={{ backgroundColor: colors.warningPanel }}>
      {groups.map(({ title, items }) => (
        <ExamGroup key={title} title={title} exams={items} partOf={({ value }) => value} />
      ))}
    </Card>
  )
}
