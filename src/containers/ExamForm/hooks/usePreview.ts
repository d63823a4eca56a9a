import { useMemo } from 'react'
import { blankDraft, partialDetails, scoreOf } from '@/domain/exams/examDraft'
import { linkOf } from '@/domain/saving/examEntry'
import { saveExam, savingOf } from '@/domain/saving/saveExam'
import type { EntryForm } from './useEntryForm'

/**
 * The record that Save would store, as far as the figures go. It is undefined until there are credits and a result.
 * It reads only the fields that move a figure, so that a key in the name or the notes does not work them out again.
 */
export function usePreview({ draft, context }: EntryForm, id: string) {
  const { credits, resultKind, grade, lode, inAverage } = draft
  const { planned, replaced, creditsLeft } = linkOf(draft, context.original)
  return useMemo(() => {
    const { original, today } = context
    const score = scoreOf({ ...blankDraft(today), credits, resultKind, grade, lode, inAverage })
    if (!score) return undefined
    const saving = savingOf(id, partialDetails({ ...original, ...score }), original)
    const result = saveExam(context, { ...saving, link: { planned, replaced, creditsLeft } }, '')
    return result.problem ? undefined : result
  }, [context, id, credits, resultKind, grade, lode, inAverage, planned, replaced, creditsLeft])
}
