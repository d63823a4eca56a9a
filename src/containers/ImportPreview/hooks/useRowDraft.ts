import { useState } from 'react'
import { validateDraft } from '@/containers/shared/examFields/examDraftForm'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { normalizeDraft, readDraft } from '@/domain/exams/examDraft'
import { examSchema } from '@/domain/exams/examSchema'
import type { RowEdit } from '@/domain/importing/answers'
import { draftOfRow, type EditableRow } from '@/domain/importing/apply/rowEdits'
import { inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'

const PLAN_FIELDS = ['name', 'credits'] as const

/** A row that is not passed stays so, unless the student says that it is. */
export function useRowDraft(row: EditableRow) {
  const form = useDraftForm({
    initial: draftOfRow(row),
    validate: validateDraft,
    errorText: examErrorText,
    normalize: normalizeDraft
  })
  // A row to check may turn out either way.
  const mayBeNotPassed = 'name' in row || 'check' in row
  const [isPassed, setPassed] = useState('check' in row || !mayBeNotPassed)

  async function submit(save: (edited?: RowEdit) => void) {
    if (isPassed)
      return form.submit(async (exam) =>
        save(form.dirty || 'errors' in row || 'check' in row ? exam : undefined)
      )
    const changed = PLAN_FIELDS.filter((field) => form.draft[field] !== form.initial[field])
    const values = readDraft(form.draft)
    const edited = Object.fromEntries(changed.map((field) => [field, values[field]]))
    const { errors } = validate(examSchema.pick(changed), edited, inputContext(new Date()))
    if (errors) return form.submit(async () => undefined)
    save(changed.length > 0 ? edited : undefined)
  }

  return { form, mayBeNotPassed, isPassed, setPassed, submit }
}
