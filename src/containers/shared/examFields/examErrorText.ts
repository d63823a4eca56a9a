import type { TFunction } from 'i18next'
import type { CalendarDay } from '@/domain/calendarDay'
import { CREDITS_RANGE, GRADE_RANGE, NAME_MAX_LENGTH, NOTES_MAX_LENGTH } from '@/domain/exams/exam'
import type { ExamDraft } from '@/domain/exams/examDraft'
import type { ErrorCode } from '@/domain/validation'
import { dayText } from '@/languages/dates'

/** Every field has a case, so that the compiler asks for a new field's text. */
export function examErrorText(t: TFunction, field: keyof ExamDraft, code: ErrorCode): string {
  switch (field) {
    case 'name':
      return code === 'tooLong' ? t('form.errors.tooLong', { max: NAME_MAX_LENGTH }) : t('form.errors.name')
    case 'credits':
      return t(code === 'outOfRange' ? 'form.errors.creditsRange' : 'form.errors.credits', CREDITS_RANGE)
    case 'grade':
      return t('form.errors.grade', GRADE_RANGE)
    case 'date':
    case 'fallbackDate':
      return t(code === 'future' ? 'form.errors.dateInFuture' : 'form.errors.date')
    case 'notes':
      return t('form.errors.tooLong', { max: NOTES_MAX_LENGTH })
    case 'resultKind':
    case 'lode':
    case 'inAverage':
    case 'replacesUngraded':
    case 'courseYear':
    case 'examType':
      return t('form.errors.choice')
  }
}

export const nextSittingError = (t: TFunction, code: ErrorCode, date: CalendarDay) =>
  code === 'contradictory' ? t('sitting.errors.later', { date: dayText(t, date) }) : t('form.errors.anyDate')
