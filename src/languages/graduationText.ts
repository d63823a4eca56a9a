import type { TFunction } from 'i18next'
import { type Exact, nearestHundredths } from '@/domain/graduation/exact'
import type { Forecast, Needed } from '@/domain/graduation/forecast'
import type { Mark } from '@/domain/graduation/mark'
import { GOAL_RANGE, type PlanPoints } from '@/domain/graduation/plan'
import { decimalText, NO_VALUE, typedText } from './figures'

export const figureText = (t: TFunction, value: Exact | undefined) =>
  decimalText(t, value ? nearestHundredths(value) : null)

/** A goal or a number of points, as its field shows it. */
export const pointsText = (t: TFunction, value: PlanPoints['goal']) =>
  value === 'lode' ? `${GOAL_RANGE.max}L` : typedText(t, value)

export function neededText(t: TFunction, needed: Needed | null) {
  if (!needed) return NO_VALUE
  return needed.average === null ? t('graduation.outOfReach') : decimalText(t, needed.average)
}

export const finalText = (mark: Mark | null) => (mark ? String(mark.final) : NO_VALUE)

/** The final mark or, while exams are open, the marks with 18 and with 30L in all of them. */
export const finalRangeText = ({ final, open }: Forecast) =>
  open ? [...new Set([open.withAll18.final, open.withAllLode.final])].join('–') : finalText(final)

export const amountText = (t: TFunction, unit: 'exams' | 'credits', count: number) =>
  t(`common.${unit}`, { count })
