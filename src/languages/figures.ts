import type { ExamScore } from '@/domain/exams/exam'
import { type Hundredths, hundredthsText, type Stats, statsOf } from '@/domain/exams/statistics'
import { leadingStats, type Plan } from '@/domain/graduation/plan'
import { numberText } from '@/domain/text'
import { i18n } from './i18n'

export const NO_VALUE = '—'
const COUNTS: (keyof Stats)[] = ['takenCount', 'inAverageCount', 'totalCredits', 'lodeCount']

export const isCount = (field: keyof Stats) => COUNTS.includes(field)

const decimalMark = () => (i18n.language === 'it' ? ',' : '.')

/** A course's own formula can take a starting mark below zero. */
export const decimalText = (value: Hundredths | null) =>
  value === null ? NO_VALUE : `${value < 0 ? '-' : ''}${hundredthsText(Math.abs(value), decimalMark())}`

/** With as many decimals as it has, as a student would type it. */
export const typedText = (value: number | null) => numberText(value).replace('.', decimalMark())

export const statText = (stats: Stats, field: keyof Stats) =>
  isCount(field) ? String(stats[field]) : decimalText(stats[field])

/** Screen readers skip a dash or read it as punctuation. */
export const spokenFigure = (text: string) => (text === NO_VALUE ? i18n.t('common.noValue') : text)

export const spokenStat = (stats: Stats, field: keyof Stats) => spokenFigure(statText(stats, field))

export const largeNumberText = (value: number) => value.toLocaleString(i18n.language)

/** The mean that the course uses, as a toast says it. Undefined while no exam is in the means. */
export function leadingMeanText(exams: readonly ExamScore[], plan: Plan) {
  const { mean } = leadingStats(plan)
  const value = statsOf(exams)[mean]
  return value === null ? undefined : `${i18n.t(`stats.${mean}`)}: ${decimalText(value)}`
}
