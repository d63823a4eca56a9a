import type { ExamDetails } from '@/domain/exams/exam'
import { type ExamDraft, readDraft } from '@/domain/exams/examDraft'
import { examSchema } from '@/domain/exams/examSchema'
import { inputContext, validate } from '@/domain/validation'
import type { DraftForm } from '@/hooks/useDraftForm'

export const validateDraft = (draft: ExamDraft, saved?: ExamDetails) =>
  validate(examSchema, readDraft(draft), inputContext(new Date(), saved))

/** This is what `ExamFields` needs of a form, which may hold more than the exam's own fields. */
export type ExamDraftForm = Pick<
  DraftForm<ExamDraft, unknown>,
  'draft' | 'focus' | 'set' | 'typed' | 'chosen' | 'switched'
>
