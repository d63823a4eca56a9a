import type { TFunction } from 'i18next'
import { gradeText } from '@/domain/exams/exam'
import { type Exact, nearestHundredths } from '@/domain/graduation/exact'
import type { Forecast } from '@/domain/graduation/forecast'
import type { Mark } from '@/domain/graduation/mark'
import { GOAL_RANGE, type PlanPoints } from '@/domain/graduation/plan'
import { decimalText, NO_VALUE, typedText } from './figures'

export const figureText = (t: TFunction, value: Exact | undefined) =>
  decimalText(t, value ? nearestHundredths(value) : null)

/** A goal or a number of points, as its field shows it. */
export const pointsText = (t: TFunction, value: PlanPoints['goal']) =>
  value === 'lode' ? `${GOAL_RANGE.max}L` : typedText(t, value)

export const finalText = (mark: Mark | null) => (mark ? String(mark.final) : NO_VALUE)

const withLode = ({ final, lodePossible }: Mark) => gradeText(final, lodePossible)

/** The final mark or, while exams are open, the marks with 18 and with 30L in all of them. */
export function finalRangeText({ final, open }: Forecast) {
  const marks = open ? [open.withAll18, open.withAllLode] : final ? [final] : []
  return [...new Set(marks.map(withLode))].join('–') || NO_VALUE
}

export const amountText = (t: TFunction, unit: 'exams' | 'credits', count: number) =>
  t(`common.${unit}`, { count })
