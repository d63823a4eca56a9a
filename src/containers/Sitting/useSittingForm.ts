import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { examErrorText, nextSittingError } from '@/containers/shared/examFields/examErrorText'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { PART_NAME_MAX_LENGTH } from '@/domain/exams/attempt'
import { normalizeLode } from '@/domain/exams/examDraft'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { type Outcome, readSitting, type SittingDraft, sittingDraftOf } from '@/domain/planned/sittingDraft'
import { type ErrorCode, inputContext } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { useToday } from '@/hooks/useToday'
import { record } from '@/store/record'

function errorText(t: TFunction, field: keyof SittingDraft, code: ErrorCode, { date }: SittingDraft) {
  if (field === 'part') return t('form.errors.tooLong', { max: PART_NAME_MAX_LENGTH })
  return field === 'date' || field === 'grade'
    ? examErrorText(t, field, code)
    : nextSittingError(t, code, date)
}

export function useSittingForm(exam: PlannedExam, outcome: Outcome) {
  const { t } = useTranslation()
  const { id, name } = exam
  return useDraftForm({
    initial: sittingDraftOf(exam, outcome, useToday()),
    validate: (draft) => readSitting(draft, inputContext(new Date())),
    errorText,
    normalize: normalizeLode,
    store: ({ date, grade, next, ...rest }) =>
      date
        ? withErrorToast(
            record.noteAttempt(id, { date, grade: grade ?? null, ...rest }, next),
            t('sitting.noted', { name })
          )
        : withErrorToast(record.editPlanned(id, { date: next }), t('planned.saved', { name }))
  })
}
