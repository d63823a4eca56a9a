import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { nextSittingError } from '@/containers/shared/examFields/nextSittingError'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { dayOf } from '@/domain/calendarDay'
import { PART_NAME_MAX_LENGTH } from '@/domain/exams/attempt'
import { normalizeLode } from '@/domain/exams/examDraft'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { type Outcome, readSitting, type SittingDraft, sittingDraftOf } from '@/domain/planned/sittingDraft'
import { type ErrorCode, inputContext } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { record } from '@/store/record'

function errorText(t: TFunction, field: keyof SittingDraft, code: ErrorCode, { date }: SittingDraft) {
  if (field === 'part') return t('form.errors.tooLong', { max: PART_NAME_MAX_LENGTH })
  return field === 'date' || field === 'grade'
    ? examErrorText(t, field, code)
    : nextSittingError(t, code, date)
}

export function useSittingForm(exam: PlannedExam, outcome: Outcome) {
  const { t } = useTranslation()
  const [initial] = useState(() => sittingDraftOf(exam, outcome, dayOf(new Date())))
  const form = useDraftForm({
    initial,
    validate: (draft) => readSitting(draft, inputContext(new Date())),
    errorText,
    normalize: normalizeLode
  })

  const save = (onSaved: () => void) =>
    form.submit(async ({ date, grade = null, next, ...rest }) => {
      const attempt = date && { date, grade, ...rest }
      const saved = await withErrorToast(
        attempt ? record.noteAttempt(exam.id, attempt, next) : record.editPlanned(exam.id, { date: next }),
        t(attempt ? 'sitting.noted' : 'planned.saved', { name: exam.name })
      )
      if (saved) onSaved()
    })

  return { form, save }
}
