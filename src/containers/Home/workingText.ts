import type { TFunction } from 'i18next'
import { type Exam, exclusionOf, GRADE_RANGE, isInAverage } from '@/domain/exams/exam'
import { newestFirst } from '@/domain/exams/examOrder'
import { DEGREE_SCALE, type Stats, statsOf, sumsOf } from '@/domain/exams/statistics'
import { resultText } from '@/languages/examText'
import { statText } from '@/languages/figures'

const excluded = (exams: readonly Exam[], reason: ReturnType<typeof exclusionOf>) =>
  exams.filter((exam) => exclusionOf(exam) === reason)

/** Returns a statistic's sum in the student's own numbers. A base starts from the sums too, so that a calculator agrees. */
export function workingText(t: TFunction, field: keyof Stats, exams: readonly Exam[]): string {
  const stats = statsOf(exams)
  if (stats[field] === null) return t('working.noGrades')

  const { takenCount, inAverageCount, totalCredits, averagedCredits, gradeSum, weightedSum } = sumsOf(exams)
  const ungraded = sumsOf(excluded(exams, 'ungraded'))
  const switchedOff = excluded(exams, 'switchedOff').length
  const bothKinds = (total: number, without: number) =>
    t('working.bothKinds', { total, graded: total - without, ungraded: without })
  const equals = `= ${statText(t, stats, field)}`
  const toBase = `× ${DEGREE_SCALE} ÷ ${GRADE_RANGE.max} ${equals}`

  switch (field) {
    case 'takenCount':
      return bothKinds(takenCount, ungraded.takenCount)
    case 'totalCredits':
      return bothKinds(totalCredits, ungraded.totalCredits)
    case 'inAverageCount': {
      const terms = [takenCount, t('working.ungraded', { count: ungraded.takenCount })]
      if (switchedOff > 0) terms.push(t('working.switchedOff', { count: switchedOff }))
      return `${terms.join(' − ')} ${equals}`
    }
    case 'lodeCount':
      return t('working.lodi', { lodi: stats.lodeCount, graded: takenCount - ungraded.takenCount })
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

export function workingGroups(t: TFunction, field: keyof Stats, record: readonly Exam[]) {
  const exams = newestFirst(record)
  const resultOf = (exam: Exam) => resultText(t, exam)
  const counted = (among: readonly Exam[], partOf = resultOf) => ({
    title: t('working.counted'),
    exams: among,
    partOf
  })
  const leftOut = (['switchedOff', 'ungraded'] as const).map((reason) => ({
    title: t(`working.leftOut.${reason}`),
    exams: excluded(exams, reason),
    partOf: resultOf
  }))
  const averaged = exams.filter(isInAverage)

  switch (field) {
    case 'takenCount':
      return [counted(exams)]
    case 'totalCredits':
      return [counted(exams, ({ credits }) => t('common.credits', { count: credits }))]
    case 'lodeCount':
      return [counted(exams.filter(({ lode }) => lode))]
    case 'inAverageCount':
      return [...leftOut, counted(averaged)]
    case 'arithmeticMean':
    case 'arithmeticBase':
      return [counted(averaged, ({ grade }) => String(grade)), ...leftOut]
    case 'weightedMean':
    case 'weightedBase':
      return [
        counted(averaged, ({ grade, credits }) => `${grade} × ${credits} = ${grade! * credits}`),
        ...leftOut
      ]
  }
}
