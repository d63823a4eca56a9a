import type { TFunction } from 'i18next'
import { spokenExam } from '@/languages/examText'
import { decimalText } from '@/languages/figures'
import type { BarGroup, BarModel, LineModel } from './chartModels'

export function lineSummary(t: TFunction, { points, figure }: LineModel) {
  const values = points.map((point) => point[figure])
  return t('charts.lineSummary', {
    first: decimalText(t, values[0]!),
    last: decimalText(t, values.at(-1)!),
    lowest: decimalText(t, Math.min(...values)),
    highest: decimalText(t, Math.max(...values))
  })
}

/** Returns the step between the two figures as shown, so that it agrees with them. The first exam has none. */
export function changeText(t: TFunction, { points, figure }: LineModel, index: number) {
  const before = points[index - 1]
  if (!before) return null
  const change = points[index]![figure] - before[figure]
  return `${change < 0 ? '−' : change > 0 ? '+' : '±'}${decimalText(t, Math.abs(change))}`
}

export function pointText(t: TFunction, model: LineModel, index: number) {
  const { exam, [model.figure]: value } = model.points[index]!
  const change = changeText(t, model, index)
  const figure = `${t(`stats.${model.figure}`)}: ${decimalText(t, value)}${change ? ` (${change})` : ''}`
  return `${spokenExam(t, exam)}. ${figure}`
}

export const groupTitle = (t: TFunction, { legend }: BarModel, { name, exams }: BarGroup) =>
  `${name}: ${t(legend ? 'charts.inAverage' : 'common.exams', { count: exams.length })}`

export function groupText(t: TFunction, model: BarModel, group: BarGroup) {
  const means = group.bars.flatMap(({ text }, index) =>
    model.legend ? `${model.legend[index]} ${text}` : []
  )
  return [groupTitle(t, model, group), ...means].join(', ')
}

export const barSummary = (t: TFunction, model: BarModel) =>
  model.groups.map((group) => groupText(t, model, group)).join('; ')
