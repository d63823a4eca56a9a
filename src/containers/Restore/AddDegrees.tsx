import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { degreesMissingFrom } from '@/domain/backups/restoring'
import { type Degree, examsOf, MAX_DEGREES, sharesExams } from '@/domain/degrees/degree'
import { degreeName } from '@/languages/degreeText'

type Props = { record: readonly Degree[]; backup: readonly Degree[]; onAdd: (degree: Degree) => unknown }

/** A backup's only degree is offered even if it is known, since the record may blend it with a later one. */
export function AddDegrees({ record, backup, onAdd }: Props) {
  const { t } = useTranslation()
  const isSingle = backup.length === 1
  const offered = isSingle ? backup : degreesMissingFrom(record, backup)
  const hasNothingToKeep = record.length === 1 && examsOf(record).length === 0
  if (offered.length === 0 || hasNothingToKeep || record.length >= MAX_DEGREES) return null

  const isKnown = record.some((degree) => sharesExams(degree, offered[0]!))
  return (
    <>
      <AppText color="textSecondary">
        {t(isKnown ? 'restore.addKnown' : isSingle ? 'restore.addText' : 'restore.addMissing')}
      </AppText>
      {offered.map((degree) => (
        <Button
          key={degree.id}
          testID="backup-add"
          look="tinted"
          icon="add"
          label={
            isSingle ? t('restore.add') : t('restore.addNamed', { name: degreeName(t, backup, degree.id) })
          }
          onPress={() => onAdd(degree)}
        />
      ))}
    </>
  )
}
