import type { TFunction } from 'i18next'
import type { Deadline } from '@/domain/deadlines/deadline'
import type { Progress } from '@/domain/deadlines/progress'
import { dayText } from './dates'
import { amountText } from './graduationText'

export const deadlineTitle = (t: TFunction, { name, credits }: Deadline) =>
  name ?? t('deadlines.unnamed', { credits: amountText(t, 'credits', credits) })

export const deadlineDays = (t: TFunction, { from, by }: Deadline) =>
  from === null
    ? t('deadlines.until', { by: dayText(t, by) })
    : t('deadlines.between', { from: dayText(t, from), by: dayText(t, by) })

/** The credits missing and the days left. */
export function standingText(t: TFunction, { missing, daysLeft }: Progress) {
  if (daysLeft < 0) return missing === 0 ? t('deadlines.met') : t('deadlines.missed', { count: missing })
  const days = daysLeft === 0 ? t('deadlines.lastDay') : t('deadlines.daysLeft', { count: daysLeft })
  return `${missing === 0 ? t('deadlines.met') : t('deadlines.missing', { count: missing })} · ${days}`
}

/** Whether the planned sittings would cover the gap. Undefined where there is none, or nothing can close it any more. */
export function coverText(
  t: TFunction,
  { missing, daysLeft, sittings, pastSittings, sittingCredits }: Progress
) {
  if (missing === 0 || (daysLeft < 0 && sittings.length === 0)) return undefined
  if (sittings.length === 0) return t('deadlines.noSittings')
  const credits = amountText(t, 'credits', sittingCredits)
  const when = pastSittings === 0 ? 'ahead' : pastSittings === sittings.length ? 'past' : 'both'
  const which = t(`deadlines.which.${when}`)
  return sittingCredits >= missing
    ? t('deadlines.covered', { which, credits })
    : t('deadlines.uncovered', { which, credits, count: missing - sittingCredits })
}
