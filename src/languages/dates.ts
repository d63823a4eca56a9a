import moment from 'moment'
import 'moment/locale/it'
import { type CalendarDay, dayOf } from '@/domain/calendarDay'
import { i18n } from './i18n'

/** Names the locale on each call, because importing one makes it moment's default. */
export const dateText = (date: Date, pattern: string) => moment(date).locale(i18n.language).format(pattern)

/** Read and written in UTC, where every day exists. */
export const dayText = (day: CalendarDay) =>
  moment.utc(Date.parse(day)).locale(i18n.language).format('D MMM YYYY')

export const timestampText = (timestamp: string) => dayText(dayOf(new Date(timestamp)))
