import type { TFunction } from 'i18next'
import type { CareerPoint, ChartSeries } from '@/domain/exams/chartSeries'
import { type Exam, EXAM_TYPES, GRADE_RANGE, isInAverage } from '@/domain/exams/exam'
import { DEGREE_SCALE, type Hundredths } from '@/domain/exams/statistics'
import type { Range } from '@/domain/validation'
import { decimalText } from '@/languages/figures'

export const CHARTS = ['career', 'grades', 'years', 'types', 'averages', 'base'] as const
export type ChartName = (typeof CHARTS)[number]

type Bar = { value: number; text: string }

/** `label` stands on the axis, and `name` says the same without the axis's title. */
export type BarGroup = { label: string; name: string; bars: Bar[]; exams: Exam[] }

export type BarModel = {
  kind: 'bars'
  categoryTitle: string
  valueTitle: string
  range: Range
  legend?: string[]
  groups: BarGroup[]
}

export type LineModel = {
  kind: 'line'
  figure: 'weightedMean' | 'weightedBase'
  overTime: boolean
  withGrades: boolean
  /** This is the top of the scale, which the axis does not pass. */
  fullMarks: number
  points: CareerPoint[]
}

function countBars(t: TFunction, categoryTitle: string, lists: Omit<BarGroup, 'bars'>[]): BarModel | null {
  const max = Math.max(...lists.map(({ exams }) => exams.length))
  if (max === 0) return null
  return {
    kind: 'bars',
    categoryTitle,
    valueTitle: t('charts.axis.exams'),
    range: { min: 0, max },
    groups: lists.map((list) => ({
      ...list,
      bars: [{ value: list.exams.length, text: String(list.exams.length) }]
    }))
  }
}

const yearNames = (t: TFunction, courseYear: number) => ({
  label: String(courseYear),
  name: `${t('form.courseYear')} ${courseYear}`
})

const meanBar = (t: TFunction, mean: Hundredths | null): Bar[] =>
  mean === null ? [] : [{ value: mean / 100, text: decimalText(t, mean) }]

function meanBars(t: TFunction, years: ChartSeries['years']): BarModel {
  return {
    kind: 'bars',
    categoryTitle: t('form.courseYear'),
    valueTitle: t('charts.axis.mean', GRADE_RANGE),
    // No mean is below the pass mark. The scale never follows the data, so a gap always looks the same.
    range: GRADE_RANGE,
    legend: [t('stats.arithmeticMean'), t('stats.weightedMean')],
    groups: years.map(({ courseYear, exams, stats }) => ({
      ...yearNames(t, courseYear),
      bars: [...meanBar(t, stats.arithmeticMean), ...meanBar(t, stats.weightedMean)],
      exams: exams.filter(isInAverage)
    }))
  }
}

const LINES = {
  career: { figure: 'weightedMean', overTime: false, withGrades: true, fullMarks: GRADE_RANGE.max },
  base: { figure: 'weightedBase', overTime: true, withGrades: false, fullMarks: DEGREE_SCALE }
} as const

export function chartModel(t: TFunction, name: ChartName, series: ChartSeries): BarModel | LineModel | null {
  const { career, grades, years, types } = series
  if (name === 'grades') {
    const groups = grades.map((grade) => ({ ...grade, name: `${t('form.grade')} ${grade.label}` }))
    return countBars(t, t('form.grade'), groups)
  }
  if (name === 'years') {
    const groups = years.map(({ courseYear, exams }) => ({ ...yearNames(t, courseYear), exams }))
    return countBars(t, t('form.courseYear'), groups)
  }
  if (name === 'types') {
    const groups = EXAM_TYPES.map((type) => ({
      label: t(`examType.${type}`),
      name: t(`examType.${type}`),
      exams: types[type]
    }))
    return countBars(t, t('form.examType'), groups)
  }
  if (career.length === 0) return null
  if (name === 'averages') return meanBars(t, years)
  // An exam without a date has no place on a time axis, so then all of them stand in their order.
  const overTime = LINES[name].overTime && !career.some(({ exam }) => exam.dateUnknown)
  return { kind: 'line', ...LINES[name], overTime, points: career }
}
