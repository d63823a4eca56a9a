import type { TFunction } from 'i18next'
import { useState } from 'react'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { dayOf } from '@/domain/calendarDay'
import { type Finish, finishSchema, MARK_RANGE } from '@/domain/degrees/finish'
import { spellsLodeOf } from '@/domain/exams/lode'
import { numberText, readWholeNumber } from '@/domain/text'
import { type ErrorCode, inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'

type Draft = { mark: string; lode: boolean; date: string }

const spellsLode = (mark: string) => spellsLodeOf(MARK_RANGE.max, mark)

export const allowsLode = ({ mark }: Draft) => readWholeNumber(mark) === MARK_RANGE.max

/** A typed `110L` needs no switch. */
const readDraft = (draft: Draft) =>
  spellsLode(draft.mark)
    ? { date: draft.date, mark: MARK_RANGE.max, lode: true }
    : { date: draft.date, mark: readWholeNumber(draft.mark), lode: draft.lode && allowsLode(draft) }

const errorText = (t: TFunction, field: keyof Draft, code: ErrorCode) =>
  field === 'date' ? examErrorText(t, field, code) : t('degrees.errors.mark', MARK_RANGE)

export function useFinishForm(saved: Finish | null) {
  const [initial] = useState<Draft>(() => ({
    mark: numberText(saved?.mark ?? null),
    lode: saved?.lode ?? false,
    date: saved?.date ?? dayOf(new Date())
  }))
  return useDraftForm({
    initial,
    validate: (draft) =>
      validate(finishSchema, readDraft(draft), inputContext(new Date(), saved ?? undefined)),
    errorText
  })
}
