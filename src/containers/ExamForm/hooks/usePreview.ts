import { useMemo } from 'react'
import { blankDraft, partialDetails, scoreOf } from '@/domain/exams/examDraft'
import { linkOf } from '@/domain/saving/examEntry'
import { saveExam, savingOf } from '@/domain/saving/saveExam'
import type { EntryForm } from './useEntryForm'

/**
 * Returns the record that Save would store, as far as the figures go, or why it could not. It is undefined until there are credits,
 * a date and a result. It reads neither the name nor the notes, so that a key there does not work the figures out again.
 */
export function usePreview({ draft, context }: EntryForm, id: string) {
  const { credits, date, fallbackDate, resultKind, grade, lode, inAverage, replacesUngraded } = draft
  const { removedAttempts } = draft
  const { planned, replaced, creditsLeft } = linkOf(draft, context.original)
  const score = useMemo(
    () =>
      scoreOf({
        ...blankDraft(date),
        credits,
        fallbackDate,
        resultKind,
        grade,
        lode,
        inAverage,
        replacesUngraded
      }),
    [credits, date, fallbackDate, resultKind, grade, lode, inAverage, replacesUngraded]
  )
  return useMemo(() => {
    if (!score) return undefined
    const { original } = context
    const saving = savingOf(id, partialDetails({ ...original, ...score, notes: null }), original)
    return saveExam(context, { ...saving, link: { planned, replaced, creditsLeft }, removedAttempts }, '')
  }, [context, id, score, planned, replaced, creditsLeft, removedAttempts])
}
