import type { TFunction } from 'i18next'
import type { CalendarDay } from '@/domain/calendarDay'
import { CREDITS_RANGE, GRADE_RANGE, NAME_MAX_LENGTH, NOTES_MAX_LENGTH } from '@/domain/exams/exam'
import type { ExamDraft } from '@/domain/exams/examDraft'
import type { ErrorCode } from '@/domain/validation'
import { dayText } from '@/languages/dates'

export function examErrorText(t: TFunction, field: keyof ExamDraft, code: ErrorCode): string {
  if (code === 'tooLong')
    return t('form.errors.tooLong', { max: field === 'name' ? NAME_MAX_LENGTH : NOTES_MAX_LENGTH })
  if (field === 'name') return t('form.errors.name')
  if (field === 'grade') return t('form.errors.grade', GRADE_RANGE)
  if (field === 'date') return t(code === 'future' ? 'form.errors.dateInFuture' : 'form.errors.date')
  if (field !== 'credits') return t('form.errors.choice')
  return t(code === 'outOfRange' ? 'form.errors.creditsRange' : 'form.errors.credits', CREDITS_RANGE)
}

export const nextSittingError = (t: TFunction, code: ErrorCode, date: CalendarDay) =>
  code === 'contradictory' ? t('sitting.errors.later', { date: dayText(t, date) }) : t('form.errors.anyDate')
