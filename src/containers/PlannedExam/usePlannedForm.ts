import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { InferType } from 'yup'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { useSaveAndAdd } from '@/containers/shared/examFields/useSaveAndAdd'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { changedFields } from '@/domain/changes'
import type { Attempt } from '@/domain/exams/attempt'
import { nameKey, namesakesOf } from '@/domain/exams/examMatching'
import { NOT_TRIED, PLANNED_COURSE_FIELDS, type PlannedExam } from '@/domain/planned/plannedExam'
import { plannedExamSchema } from '@/domain/planned/plannedExamSchema'
import { numberText, readWholeNumber, trimmedOrNull } from '@/domain/text'
import { type ErrorCode, inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { recordedWords } from '@/languages/plannedText'
import { record, useRecord } from '@/store/record'

const schema = plannedExamSchema.pick([...PLANNED_COURSE_FIELDS, 'date', 'graded'])

const BLANK = { name: '', credits: '', date: '', graded: true, notes: '', removedAttempts: [] as Attempt[] }

type Draft = typeof BLANK

const draftOf = ({ name, credits, date, graded, notes }: PlannedExam): Draft => ({
  ...BLANK,
  name,
  credits: numberText(credits),
  date: date ?? '',
  graded,
  notes: notes ?? ''
})

const readDraft = ({ name, credits, date, graded, notes }: Draft) => ({
  name: name.trim(),
  credits: readWholeNumber(credits),
  date: date || null,
  graded,
  notes: trimmedOrNull(notes)
})

function errorText(t: TFunction, field: keyof Draft, code: ErrorCode) {
  const isAsInExamForm = field === 'name' || field === 'credits' || field === 'notes'
  return isAsInExamForm ? examErrorText(t, field, code) : t('form.errors.anyDate')
}

/** Says which exam has this name already. The name that `original` was saved with has been asked about before. */
function useNamesakeWarning(name: string, original?: PlannedExam) {
  const { t } = useTranslation()
  const planned = useRecord((state) => namesakesOf(state.plan.planned, name)[0])
  const recorded = useRecord((state) => namesakesOf(state.exams, name).at(-1))
  if (original && nameKey(original.name) === nameKey(name)) return undefined
  if (planned) return t('planned.twice.planned', { credits: t('common.credits', { count: planned.credits }) })
  return recorded && t('planned.twice.recorded', recordedWords(t, recorded))
}

export function usePlannedForm(original?: PlannedExam) {
  const { t } = useTranslation()
  const form = useDraftForm({
    initial: original ? draftOf(original) : BLANK,
    validate: (draft) => validate(schema, readDraft(draft), inputContext(new Date(), original)),
    errorText
  })

  async function write(id: string, exam: InferType<typeof schema>) {
    const change = original
      ? record.editPlanned(id, changedFields<typeof exam>(original, exam), form.draft.removedAttempts)
      : record.addPlanned({ id, ...exam, ...NOT_TRIED, attempts: [] })
    return (await withErrorToast(change, t('planned.saved', { name: exam.name }))) ? id : undefined
  }

  const warning = useNamesakeWarning(form.draft.name, original)
  const [heldSave, setHeldSave] = useState<() => Promise<void>>()
  const submit: typeof form.submit = (save) =>
    form.submit(async (exam) => (warning ? setHeldSave(() => () => save(exam)) : save(exam)))

  const question = heldSave && {
    onCancel: () => setHeldSave(undefined),
    onAccept() {
      setHeldSave(undefined)
      return heldSave()
    }
  }

  const saving = useSaveAndAdd(
    { ...form, submit },
    { originalId: original?.id, write, startNext: () => BLANK }
  )
  return { form, warning, question, ...saving }
}
