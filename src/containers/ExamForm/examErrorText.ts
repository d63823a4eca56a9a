import { CREDITS_RANGE, GRADE_RANGE, NAME_MAX_LENGTH, NOTES_MAX_LENGTH } from '@/domain/exam'
import type { ExamDraft } from '@/domain/examDraft'
import { readWholeNumber } from '@/domain/text'
import { i18n } from '@/languages/i18n'

/** Says what a field allows. The other fields are choices, which cannot be wrong. */
export function examErrorText(field: keyof ExamDraft, draft: ExamDraft) {
  const { t } = i18n
  switch (field) {
    case 'name':
      return t('form.errors.name', { max: NAME_MAX_LENGTH })
    case 'credits': {
      const tooMany = (readWholeNumber(draft.credits) ?? 0) > CREDITS_RANGE.max
      return t(tooMany ? 'form.errors.creditsTooMany' : 'form.errors.credits', CREDITS_RANGE)
    }
    case 'grade':
      return t('form.errors.grade', GRADE_RANGE)
    case 'date':
      return t('form.errors.date')
    case 'notes':
      return t('form.errors.notes', { max: NOTES_MAX_LENGTH })
  }
}
