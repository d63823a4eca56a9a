import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { type Finish, finishSchema, MARK_RANGE } from '@/domain/degrees/finish'
import { spellsLodeOf } from '@/domain/exams/exam'
import { numberText, readWholeNumber } from '@/domain/text'
import { inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { useToday } from '@/hooks/useToday'

type Draft = { mark: string; lode: boolean; date: string }

export const isTopMark = ({ mark }: Draft) => readWholeNumber(mark) === MARK_RANGE.max

/** A typed `110L` needs no switch. */
const readDraft = (draft: Draft) =>
  spellsLodeOf(MARK_RANGE.max, draft.mark)
    ? { date: draft.date, mark: MARK_RANGE.max, lode: true }
    : { date: draft.date, mark: readWholeNumber(draft.mark), lode: draft.lode && isTopMark(draft) }

export function useFinishForm(saved: Finish | null, store: (finish: Finish) => Promise<unknown>) {
  const today = useToday()
  return useDraftForm<Draft, Finish>({
    initial: {
      mark: numberText(saved?.mark ?? null),
      lode: saved?.lode ?? false,
      date: saved?.date ?? today
    },
    validate: (draft) =>
      validate(finishSchema, readDraft(draft), inputContext(new Date(), saved ?? undefined)),
    errorText: (t, field, code) =>
      field === 'date' ? examErrorText(t, field, code) : t('degrees.errors.mark', MARK_RANGE),
    store
  })
}
