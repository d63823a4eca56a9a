import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { dayOf } from '@/domain/calendarDay'
import { changedFields } from '@/domain/changes'
import {
  type Deadline,
  DEADLINE_CREDITS_RANGE,
  DEADLINE_NAME_MAX_LENGTH,
  STARTING_POINTS,
  type StartingPoint,
  usualDays
} from '@/domain/deadlines/deadline'
import { deadlineSchema } from '@/domain/deadlines/deadlineSchema'
import { isBlank, numberText, readWholeNumber } from '@/domain/text'
import { type ErrorCode, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { newId, record } from '@/store/record'

const draftOf = (deadline?: Deadline) => ({
  credits: numberText(deadline?.credits ?? null),
  by: deadline?.by ?? '',
  from: deadline?.from ?? '',
  name: deadline?.name ?? '',
  countsRecognised: deadline?.countsRecognised ?? false
})

type Draft = ReturnType<typeof draftOf>

const readDraft = (id: string, draft: Draft) => ({
  id,
  ...draft,
  credits: readWholeNumber(draft.credits),
  from: draft.from || null,
  name: isBlank(draft.name) ? null : draft.name.trim()
})

function errorText(t: TFunction, field: keyof Draft, code: ErrorCode) {
  if (field === 'credits') return t('form.errors.credits', DEADLINE_CREDITS_RANGE)
  if (field === 'name') return t('form.errors.tooLong', { max: DEADLINE_NAME_MAX_LENGTH })
  return t(code === 'contradictory' ? 'deadlines.errors.order' : 'form.errors.anyDate')
}

export function useDeadlineForm(original?: Deadline) {
  const { t } = useTranslation()
  const [id] = useState(() => original?.id ?? newId())
  const [initial] = useState(() => draftOf(original))
  const form = useDraftForm({
    initial,
    validate: (draft) => validate(deadlineSchema, readDraft(id, draft)),
    errorText
  })
  const nameOf = (point: StartingPoint) => t(`deadlines.startingPoint.${point}`)

  function startFrom(point: StartingPoint) {
    const { from, by } = usualDays(point, dayOf(new Date()))
    const { name, credits } = form.draft
    const isOwnName = name !== '' && !STARTING_POINTS.some((other) => nameOf(other) === name)
    form.change({ from: from ?? '', by, name: isOwnName ? name : nameOf(point) })
    if (credits === '') form.focus.moveTo('credits')
  }

  const save = (onSaved: () => void) =>
    form.submit(async (deadline) => {
      const change = original
        ? record.editDeadline(id, changedFields(original, deadline, ['from', 'by']))
        : record.addDeadline(deadline)
      if (await withErrorToast(change, t('deadlines.saved'))) onSaved()
    })

  return { form, nameOf, startFrom, save }
}
