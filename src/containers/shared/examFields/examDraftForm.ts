import { latestDayFrom, noonOf } from '@/domain/calendarDay'
import type { ExamDetails } from '@/domain/exams/exam'
import { type ExamDraft, readDraft } from '@/domain/exams/examDraft'
import { examSchema } from '@/domain/exams/examSchema'
import { inputContext, validate } from '@/domain/validation'
import type { DraftForm } from '@/hooks/useDraftForm'
import { useToday } from '@/hooks/useToday'

export const validateDraft = (draft: ExamDraft, saved?: ExamDetails) =>
  validate(examSchema, readDraft(draft), inputContext(new Date(), saved))

/** The picker must be able to show a stored date after the clock moves back past it. */
export function useLatestDay(saved?: ExamDetails) {
  const tomorrow = latestDayFrom(noonOf(useToday()))
  return saved && saved.date > tomorrow ? saved.date : tomorrow
}

/** This is what `ExamFields` needs of a form, which may hold more than the exam's own fields. */
export type ExamDraftForm = Pick<
  DraftForm<ExamDraft, unknown>,
  'draft' | 'focus' | 'set' | 'change' | 'typed' | 'chosen' | 'switched'
> & {
  latestDay: string
}
