import type { TFunction } from 'i18next'
import type { CalendarDay } from '@/domain/calendarDay'
import type { ErrorCode } from '@/domain/validation'
import { dayText } from '@/languages/dates'

/** Returns what is wrong with the sitting that follows the one on `date`. */
export const nextSittingError = (t: TFunction, code: ErrorCode, date: CalendarDay) =>
  code === 'contradictory' ? t('sitting.errors.later', { date: dayText(t, date) }) : t('form.errors.anyDate')
