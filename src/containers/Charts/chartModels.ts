import { noonOf } from '@/domain/calendarDay'
import type { ChartSeries } from '@/domain/chartSeries'
import { EXAM_TYPES, GRADE_RANGE } from '@/domain/exam'
import { DEGREE_SCALE, type Hundredths } from '@/domain/statistics'
import { decimalText } from '@/languages/figures'
import { i18n } from '@/languages/i18n'

export const CHARTS = ['career', 'grades', 'years', 'types', 'averages', 'base'] as const
export type ChartName = (typeof CHARTS)[number]

type Bar = { value: number; text: string }

export type BarModel = {
  kind: 'bars'
  categoryTitle: string
  valueTitle: string
  /** Names the bars of a group, where it has more than one. */
  legend?: string[]
  groups: { label: string; bars: Bar[] }[]
}

export type LineModel = {
  kind: 'line'
  xTitle: string
  valueTitle: string
  /** Whether `x` is a time in milliseconds or a place in a sequence. */
  overTime: boolean
  /** The top of the scale, which the axis does not pass. */
  fullMarks: number
  points: { x: number; value: Hundredths }[]
}

function countBars(categoryTitle: string, counts: { label: string; count: number }[]): BarModel {
  const groups = counts.map(({ label, count }) => ({ label, bars: [{ value: count, text: String(count) }] }))
  return { kind: 'bars', categoryTitle, valueTitle: i18n.t('charts.axis.exams'), groups }
}

const meanBar = (mean: Hundredths | null): Bar[] =>
  mean === null ? [] : [{ value: mean / 100, text: decimalText(mean) }]

/** What a chart draws, or null if the record has nothing for it. */
export function chartModel(
  name: ChartName,
  { career, grades, years, types }: ChartSeries
): BarModel | LineModel | null {
  const { t } = i18n
  const needsGrades = name !== 'years' && name !== 'types'
  if (needsGrades ? career.length === 0 : EXAM_TYPES.every((type) => types[type] === 0)) return null

  switch (name) {
    case 'career':
      return {
        kind: 'line',
        xTitle: t('charts.axis.gradedExams'),
        valueTitle: t('stats.weightedMean'),
        overTime: false,
        fullMarks: GRADE_RANGE.max,
        points: career.map(({ weightedMean }, index) => ({ x: index + 1, value: weightedMean }))
      }
    case 'base':
      return {
        kind: 'line',
        xTitle: t('form.date'),
        valueTitle: t('stats.weightedBase'),
        overTime: true,
        fullMarks: DEGREE_SCALE,
        // A day with several exams has one point: the base at its end.
        points: career
          .filter(({ date }, index) => date !== career[index + 1]?.date)
          .map(({ date, weightedBase }) => ({ x: noonOf(date).getTime(), value: weightedBase }))
      }
    case 'grades':
      return countBars(t('form.grade'), grades)
    case 'years':
      return countBars(
        t('form.courseYear'),
        years.map(({ courseYear, stats }) => ({ label: String(courseYear), count: stats.takenCount }))
      )
    case 'types':
      return countBars(
        t('form.examType'),
        EXAM_TYPES.map((type) => ({ label: t(`examType.${type}`), count: types[type] }))
      )
    case 'averages':
      return {
        kind: 'bars',
        categoryTitle: t('form.courseYear'),
        valueTitle: t('charts.axis.mean'),
        legend: [t('stats.arithmeticMean'), t('stats.weightedMean')],
        groups: years.map(({ courseYear, stats }) => ({
          label: String(courseYear),
          bars: [...meanBar(stats.arithmeticMean), ...meanBar(stats.weightedMean)]
        }))
      }
  }
}
