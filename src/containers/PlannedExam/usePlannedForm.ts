import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { InferType } from 'yup'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { useSaveAndAdd } from '@/containers/shared/examFields/useSaveAndAdd'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { CalendarDay } from '@/domain/calendarDay'
import { changedFields } from '@/domain/changes'
import type { PlannedExam } from '@/domain/graduation/plan'
import { OPEN } from '@/domain/graduation/plannedExams'
import { plannedExamSchema } from '@/domain/graduation/planSchema'
import { numberText, readWholeNumber, trimmedOrNull } from '@/domain/text'
import { type ErrorCode, inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { record } from '@/store/record'

const schema = plannedExamSchema.omit(['id', 'attempts', 'courseYear', 'examType'])

/** `removedDays` are those of the attempts that Save will remove. */
const BLANK = { name: '', credits: '', date: '', ...OPEN, notes: '', removedDays: [] as CalendarDay[] }

type Draft = typeof BLANK

const draftOf = ({ name, credits, date, graded, grade, lode, notes }: PlannedExam): Draft => ({
  ...BLANK,
  name,
  credits: numberText(credits),
  date: date ?? '',
  graded,
  grade,
  lode,
  notes: notes ?? ''
})

const readDraft = ({ name, credits, date, graded, grade, lode, notes }: Draft) => ({
  name: name.trim(),
  credits: readWholeNumber(credits),
  date: date || null,
  graded,
  grade,
  lode,
  notes: trimmedOrNull(notes)
})

function errorText(t: TFunction, field: keyof Draft, code: ErrorCode) {
  const isAsInExamForm = field === 'name' || field === 'credits' || field === 'notes'
  return isAsInExamForm ? examErrorText(t, field, code) : t('form.errors.anyDate')
}

export function usePlannedForm(original?: PlannedExam) {
  const { t } = useTranslation()
  const [initial] = useState(() => (original ? draftOf(original) : BLANK))
  const form = useDraftForm({
    initial,
    validate: (draft) => validate(schema, readDraft(draft), inputContext(new Date(), original)),
    errorText
  })

  async function write(id: string, exam: InferType<typeof schema>) {
    const change = original
      ? record.editPlanned(
          id,
          changedFields<typeof exam>(original, exam, ['graded', 'grade', 'lode']),
          form.draft.removedDays
        )
      : record.addPlanned({ id, ...exam, attempts: [] })
    return !!(await withErrorToast(change, t('planned.saved', { name: exam.name })))
  }

  return { form, ...useSaveAndAdd(form, { originalId: original?.id, write, startNext: () => BLANK }) }
}
