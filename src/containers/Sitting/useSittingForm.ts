import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { nextSittingError } from '@/containers/shared/examFields/nextSittingError'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { dayOf } from '@/domain/calendarDay'
import type { PlannedExam } from '@/domain/graduation/plan'
import { readSitting, type SittingDraft, sittingDraftOf } from '@/domain/graduation/sittingDraft'
import { type ErrorCode, inputContext } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { record } from '@/store/record'

const errorText = (t: TFunction, field: keyof SittingDraft, code: ErrorCode, { date }: SittingDraft) =>
  field === 'date' || field === 'grade' ? examErrorText(t, field, code) : nextSittingError(t, code, date)

export function useSittingForm(exam: PlannedExam) {
  const { t } = useTranslation()
  const [initial] = useState(() => sittingDraftOf(exam, dayOf(new Date())))
  const form = useDraftForm({
    initial,
    validate: (draft) => readSitting(draft, inputContext(new Date())),
    errorText
  })

  const save = (onSaved: () => void) =>
    form.submit(async ({ date, grade, next }) => {
      const attempt = date && { date, grade: grade ?? null }
      const saved = await withErrorToast(
        attempt ? record.noteAttempt(exam.id, attempt, next) : record.editPlanned(exam.id, { date: next }),
        t(attempt ? 'sitting.noted' : 'planned.saved', { name: exam.name })
      )
      if (saved) onSaved()
    })

  return { form, save }
}
