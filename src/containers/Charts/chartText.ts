import { spokenExam } from '@/languages/examText'
import { decimalText } from '@/languages/figures'
import { i18n } from '@/languages/i18n'
import type { BarGroup, BarModel, LineModel } from './chartModels'

export function lineSummary({ points, figure }: LineModel) {
  const values = points.map((point) => point[figure])
  return i18n.t('charts.lineSummary', {
    first: decimalText(values[0]!),
    last: decimalText(values.at(-1)!),
    lowest: decimalText(Math.min(...values)),
    highest: decimalText(Math.max(...values))
  })
}

/** The step between the two figures as shown, so that it agrees with them. The first exam has none. */
export function changeText({ points, figure }: LineModel, index: number) {
  const before = points[index - 1]
  if (!before) return null
  const change = points[index]![figure] - before[figure]
  return `${change < 0 ? '−' : change > 0 ? '+' : '±'}${decimalText(Math.abs(change))}`
}

export function pointText(model: LineModel, index: number) {
  const { exam, [model.figure]: value } = model.points[index]!
  const change = changeText(model, index)
  const figure = `${i18n.t(`stats.${model.figure}`)}: ${decimalText(value)}${change ? ` (${change})` : ''}`
  return `${spokenExam(exam)}. ${figure}`
}

export const groupTitle = ({ legend }: BarModel, { name, exams }: BarGroup) =>
  `${name}: ${i18n.t(legend ? 'charts.inAverage' : 'common.exams', { count: exams.length })}`

export function groupText(model: BarModel, group: BarGroup) {
  const means = group.bars.flatMap(({ text }, index) =>
    model.legend ? `${model.legend[index]} ${text}` : []
  )
  return [groupTitle(model, group), ...means].join(', ')
}

export const barSummary = (model: BarModel) => model.groups.map((group) => groupText(model, group)).join('; ')
