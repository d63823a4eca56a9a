import { GRADE_RANGE } from '@/domain/exam'
import { DEGREE_SCALE, type Stats, statsFrom, type Sums } from '@/domain/statistics'
import { statText } from '@/languages/figures'
import { i18n } from '@/languages/i18n'

/** A statistic's sum in the student's own numbers. A base starts from the sums too, so that a calculator agrees. */
export function workingText(field: keyof Stats, sums: Sums): string {
  const { t } = i18n
  const stats = statsFrom(sums)
  if (stats[field] === null) return t('working.noGrades')

  const { takenCount, inAverageCount, totalCredits, averagedCredits, gradeSum, weightedSum } = sums
  const counts = { total: takenCount, graded: inAverageCount, ungraded: takenCount - inAverageCount }
  const equals = `= ${statText(stats, field)}`
  const toBase = `× ${DEGREE_SCALE} ÷ ${GRADE_RANGE.max} ${equals}`

  switch (field) {
    case 'takenCount':
      return t('working.bothKinds', counts)
    case 'inAverageCount':
      return t('working.lessUngraded', counts)
    case 'totalCredits':
      return t('working.bothKinds', {
        total: totalCredits,
        graded: averagedCredits,
        ungraded: totalCredits - averagedCredits
      })
    case 'lodeCount':
      return t('working.lodi', { lodi: sums.lodeCount, graded: inAverageCount })
    case 'arithmeticMean':
      return `${gradeSum} ÷ ${t('common.exams', { count: inAverageCount })} ${equals}`
    case 'weightedMean':
      return `${weightedSum} ÷ ${t('common.credits', { count: averagedCredits })} ${equals}`
    case 'arithmeticBase':
      return `${gradeSum} ÷ ${inAverageCount} ${toBase}`
    case 'weightedBase':
      return `${weightedSum} ÷ ${averagedCredits} ${toBase}`
  }
}
