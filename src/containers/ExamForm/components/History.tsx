import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Attempts } from '@/containers/shared/examFields/Attempts'
import { joinAttempts, withoutAttempts } from '@/domain/exams/attempt'
import { linkOf } from '@/domain/saving/examEntry'
import { linkedAttempts, linkedNotes } from '@/domain/saving/link'
import type { EntryForm } from '../hooks/useEntryForm'

/** What the exam keeps beside its fields: the notes of the linked exam, and the earlier attempts. */
export function History({ form }: { form: EntryForm }) {
  const { t } = useTranslation()
  const { draft, context } = form
  const link = linkOf(draft, context.original)
  const notes = linkedNotes(link)
  const attempts = joinAttempts(context.original?.attempts ?? [], linkedAttempts(link))
  return (
    <>
      {notes !== null && (
        <AppText testID="linked-notes" font="label" color="textSecondary">
          {t('link.notes', { notes })}
        </AppText>
      )}
      <Attempts
        attempts={withoutAttempts(attempts, draft.removedAttempts)}
        onRemove={(attempt) => form.set.removedAttempts([...draft.removedAttempts, attempt])}
      />
    </>
  )
}
