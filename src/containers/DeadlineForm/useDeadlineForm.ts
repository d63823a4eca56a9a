import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { changedFields } from '@/domain/changes'
import {
  type Deadline,
  DEADLINE_CREDITS_RANGE,
  DEADLINE_NAME_MAX_LENGTH,
  deadlineSchema
} from '@/domain/deadlines/deadline'
import { numberText, readWholeNumber, textOrNull } from '@/domain/text'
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
  name: textOrNull(draft.name)
})

function errorText(t: TFunction, field: keyof Draft, code: ErrorCode) {
  if (field === 'credits') return t('form.errors.credits', DEADLINE_CREDITS_RANGE)
  if (field === 'name') return t('form.errors.tooLong', { max: DEADLINE_NAME_MAX_LENGTH })
  return t(code === 'contradictory' ? 'deadlines.errors.order' : 'form.errors.anyDate')
}

export function useDeadlineForm(original?: Deadline) {
  const { t } = useTranslation()
  const [id] = useState(() => original?.id ?? newId())
  const change = (deadline: Deadline) =>
    original
      ? record.editDeadline(id, changedFields(original, deadline, ['from', 'by']))
      : record.addDeadline(deadline)

  return useDraftForm({
    initial: draftOf(original),
    validate: (draft) => validate(deadlineSchema, readDraft(id, draft)),
    errorText,
    store: (deadline) => withErrorToast(change(deadline), t('deadlines.saved'))
  })
}
