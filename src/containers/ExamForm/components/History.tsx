import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Attempts } from '@/containers/shared/examFields/Attempts'
import type { Attempt } from '@/domain/exams/attempt'
import type { historyOf } from '@/domain/saving/examEntry'

type Props = NonNullable<ReturnType<typeof historyOf>> & { onRemove: (attempt: Attempt) => void }

export function History({ notes, attempts, onRemove }: Props) {
  const { t } = useTranslation()
  return (
    <>
      {notes !== null && (
        <AppText testID="linked-notes" font="label" color="textSecondary">
          {t('link.notes', { notes })}
        </AppText>
      )}
      <Attempts attempts={attempts} onRemove={onRemove} />
    </>
  )
}
