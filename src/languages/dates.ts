import type { TFunction } from 'i18next'
import moment from 'moment'
import 'moment/locale/it'
import { type CalendarDay, dayOf } from '@/domain/calendarDay'

/** Names the locale on each call, because importing one makes it moment's default. */
export const dateText = (t: TFunction, date: Date, pattern: string) =>
  moment(date).locale(t('locale')).format(pattern)

/** The day is read and written in UTC, where every day exists. */
export const dayText = (t: TFunction, day: CalendarDay) =>
  moment.utc(Date.parse(day)).locale(t('locale')).format('D MMM YYYY')

export const timestampText = (t: TFunction, timestamp: string) => dayText(t, dayOf(new Date(timestamp)))
