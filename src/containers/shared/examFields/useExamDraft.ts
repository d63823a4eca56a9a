import { latestDayFrom, noonOf } from '@/domain/calendarDay'
import type { ExamDetails } from '@/domain/exams/exam'
import { type ExamDraft, readDraft, settleDraft } from '@/domain/exams/examDraft'
import { examSchema } from '@/domain/exams/examSchema'
import { inputContext, validate } from '@/domain/validation'
import { type Settle, useDraftForm } from '@/hooks/useDraftForm'
import { useToday } from '@/hooks/useToday'
import { examErrorText } from './examErrorText'

/** The state behind `ExamFields`. `saved` is the stored exam, if one is being edited. */
export function useExamDraft(
  initial: ExamDraft,
  saved?: ExamDetails,
  settle: Settle<ExamDraft> = settleDraft
) {
  const form = useDraftForm({
    initial,
    validate: (draft) => validate(examSchema, readDraft(draft), inputContext(new Date(), saved)),
    errorText: examErrorText,
    settle
  })
  const tomorrow = latestDayFrom(noonOf(useToday()))
  // The picker must be able to show a stored date after the clock moves back past it.
  return { ...form, latestDay: saved && saved.date > tomorrow ? saved.date : tomorrow }
}

export type ExamDraftForm = ReturnType<typeof useExamDraft>
