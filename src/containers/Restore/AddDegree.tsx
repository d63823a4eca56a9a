import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { type Degree, MAX_DEGREES, sharesExams } from '@/domain/degrees/degree'

type Props = { record: readonly Degree[]; degree: Degree; name?: string; onAdd: () => unknown }

/** A degree is offered even if the record seems to have it, since only the student can tell. */
export function AddDegree({ record, degree, name, onAdd }: Props) {
  const { t } = useTranslation()
  const isFull = record.length >= MAX_DEGREES
  const isKnown = record.some((own) => sharesExams(own, degree))
  return (
    <>
      <Button
        testID="backup-add"
        look="tinted"
        icon="add"
        label={t('restore.add')}
        aria-label={name && `${t('restore.add')}: ${name}`}
        disabled={isFull}
        onPress={onAdd}
      />
      <AppText font="meta" color="textSecondary">
        {t(isFull ? 'restore.addFull' : isKnown ? 'restore.addKnown' : 'restore.addText', {
          max: MAX_DEGREES
        })}
      </AppText>
    </>
  )
}
