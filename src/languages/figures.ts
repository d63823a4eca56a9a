import type { TFunction } from 'i18next'
import type { ExamScore } from '@/domain/exams/exam'
import { type Hundredths, hundredthsText, type Stats, statsOf } from '@/domain/exams/statistics'
import { leadingStats, type Plan } from '@/domain/graduation/plan'
import { numberText } from '@/domain/text'

export const NO_VALUE = '—'
export const COUNTS: (keyof Stats)[] = ['takenCount', 'inAverageCount', 'totalCredits', 'lodeCount']

export const isCount = (field: keyof Stats) => COUNTS.includes(field)

const decimalMark = (t: TFunction) => (t('locale') === 'it' ? ',' : '.')

/** A course's own formula can take a starting mark below zero. */
export const decimalText = (t: TFunction, value: Hundredths | null) =>
  value === null ? NO_VALUE : `${value < 0 ? '-' : ''}${hundredthsText(Math.abs(value), decimalMark(t))}`

/** It has as many decimals as the value, as a student would type it. */
export const typedText = (t: TFunction, value: number | null) =>
  numberText(value).replace('.', decimalMark(t))

export const statText = (t: TFunction, stats: Stats, field: keyof Stats) =>
  isCount(field) ? String(stats[field]) : decimalText(t, stats[field])

/** Screen readers skip a dash or read it as punctuation. */
export const spokenFigure = (t: TFunction, text: string) => (text === NO_VALUE ? t('common.noValue') : text)

export const largeNumberText = (t: TFunction, value: number) => value.toLocaleString(t('locale'))

export function leadingMeanText(t: TFunction, exams: readonly ExamScore[], plan: Plan) {
  const { mean } = leadingStats(plan)
  const value = statsOf(exams)[mean]
  return value === null ? undefined : `${t(`stats.${mean}`)}: ${decimalText(t, value)}`
}
