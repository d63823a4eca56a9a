import moment from 'moment'
import 'moment/locale/it'
import { type CalendarDay, dayOf, noonOf } from '@/domain/calendarDay'
import { i18n } from './i18n'

/** Names the locale on each call, because importing one makes it moment's default. */
export const dateText = (date: Date, pattern: string) => moment(date).locale(i18n.language).format(pattern)

export const dayText = (day: CalendarDay) => dateText(noonOf(day), 'D MMM YYYY')

export const timestampText = (timestamp: string) => dayText(dayOf(new Date(timestamp)))
