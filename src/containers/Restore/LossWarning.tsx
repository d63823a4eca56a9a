import { useTranslation } from 'react-i18next'
import { PinnedNote } from '@/components/feedback/PinnedNote'
import { degreesMissingFrom, type Losses } from '@/domain/backups/restoring'
import type { Degree } from '@/domain/degrees/degree'
import { degreeName } from '@/languages/degreeText'

type Props = { record: readonly Degree[]; backup: readonly Degree[]; losses: Losses }

/** Repeats the worst losses beside the restore button, because the page that lists them all may be long. */
export function LossWarning({ record, backup, losses }: Props) {
  const { t } = useTranslation()
  const { exams, planned, details } = losses
  const degrees = record.length > 1 ? degreesMissingFrom(backup, record) : []
  const [first] = degrees
  const texts = [
    first && t('restore.lostDegrees', { count: degrees.length, name: degreeName(t, record, first.id) }),
    exams.lost.length > 0 && t('restore.lost', { count: exams.lost.length }),
    exams.changed.length > 0 && t('restore.changed', { count: exams.changed.length }),
    planned.lost.length > 0 && t('restore.lostPlanned', { count: planned.lost.length }),
    details.length > 0 && t('restore.details', { count: details.length })
  ].filter(Boolean)
  return (
    texts.length > 0 && (
      <PinnedNote testID="restore-warning" warns text={`${texts.slice(0, 3).join('. ')}.`} />
    )
  )
}
