import type { TFunction } from 'i18next'
import { type CalendarDay, daysBetween } from '@/domain/calendarDay'
import type { Attempt } from '@/domain/exams/attempt'
import type { PlannedExam } from '@/domain/graduation/plan'
import { dayText } from './dates'
import { amountText } from './graduationText'

const ENGLISH_ORDINALS = ['th', 'st', 'nd', 'rd']

/** Written here, since Hermes lacks the plural rules with which i18next would choose. */
function ordinalText(t: TFunction, place: number) {
  if (t('locale') === 'it') return `${place}°`
  const isTeen = Math.floor(place / 10) === 1
  return `${place}${(!isTeen && ENGLISH_ORDINALS[place % 10]) || 'th'}`
}

export const plannedDetails = (t: TFunction, { date, credits, attempts }: PlannedExam) =>
  [
    date && dayText(t, date),
    amountText(t, 'credits', credits),
    attempts.length > 0 && t('sitting.attempt', { place: ordinalText(t, attempts.length + 1) })
  ]
    .filter(Boolean)
    .join(' · ')

export const attemptText = (t: TFunction, { date, grade }: Attempt) =>
  `${dayText(t, date)}: ${grade === null ? t('sitting.wasFailed') : t('sitting.wasRefused', { grade })}`

/** "Fisica II, in 12 days" or, once the day has come, the question of how it went. */
export function sittingLine(t: TFunction, name: string, date: CalendarDay, today: CalendarDay) {
  const count = daysBetween(today, date)
  if (count > 0) return t('sitting.ahead', { name, count })
  return t(count === 0 ? 'sitting.today' : 'sitting.past', { name, date: dayText(t, date) })
}
