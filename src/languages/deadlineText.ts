import type { TFunction } from 'i18next'
import type { Deadline } from '@/domain/deadlines/deadline'
import type { Progress } from '@/domain/deadlines/progress'
import { dayText } from './dates'

export const deadlineTitle = (t: TFunction, { name, credits }: Deadline) =>
  name ?? t('deadlines.unnamed', { credits: t('common.credits', { count: credits }) })

export const deadlineDays = (t: TFunction, { from, by }: Deadline) =>
  from === null
    ? t('deadlines.until', { by: dayText(t, by) })
    : t('deadlines.between', { from: dayText(t, from), by: dayText(t, by) })

export function missingText(
  t: TFunction,
  { missing, missingAtLeast, undated, daysLeft, sittingCredits }: Progress
) {
  if (missing === 0) return t('deadlines.met')
  if (missingAtLeast === 0) return t('deadlines.undecided', { count: undated.length })
  if (daysLeft < 0 && sittingCredits >= missingAtLeast) return t('deadlines.pending')
  const state = daysLeft < 0 ? 'missed' : 'missing'
  return t(`deadlines.${state}${undated.length > 0 ? 'AtLeast' : ''}`, { count: missingAtLeast })
}

export function standingText(t: TFunction, progress: Progress) {
  const { daysLeft } = progress
  if (daysLeft < 0) return missingText(t, progress)
  const days = daysLeft === 0 ? t('deadlines.lastDay') : t('deadlines.daysLeft', { count: daysLeft })
  return `${missingText(t, progress)} · ${days}`
}

/** Says whether the planned sittings would cover the gap. It is undefined where there is none, or nothing can close it any more. */
export function coverText(
  t: TFunction,
  { missing, undated, daysLeft, sittings, pastSittings, sittingCredits }: Progress
) {
  if (missing === 0 || (daysLeft < 0 && sittings.length + undated.length === 0)) return undefined
  if (undated.length > 0 && sittingCredits < missing) return t('deadlines.giveDates')
  if (sittings.length === 0) return t('deadlines.noSittings')
  const credits = t('common.credits', { count: sittingCredits })
  const when = pastSittings === 0 ? 'ahead' : pastSittings === sittings.length ? 'past' : 'both'
  const which = t(`deadlines.which.${when}`)
  return sittingCredits >= missing
    ? t('deadlines.covered', { which, credits })
    : t('deadlines.uncovered', { which, credits, count: missing - sittingCredits })
}
