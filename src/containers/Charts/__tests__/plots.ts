import { chartSeriesOf } from '@/domain/exams/chartSeries'
import { i18n } from '@/languages/i18n'
import { chartModel } from '../chartModels'
import { barPlot } from '../geometry/barPlot'
import { linePlot } from '../geometry/linePlot'
import { frameOf } from '../geometry/plot'

/** A chart's geometry, by default in the card of a 390-point screen. */
export function plotOf(name, exams, { width = 316, textScale = 1 } = {}) {
  const model = chartModel(i18n.t, name, chartSeriesOf(exams))
  const frame = frameOf(width, textScale)
  return model.kind === 'line' ? linePlot(i18n.t, model, frame) : barPlot(model, frame)
}

export const labelsUnder = (plot) => plot.labels.filter(({ y }) => y > plot.base + 1)

/** Reads a place off the value axis's own labels, as a student would. */
export function readValue(plot, place) {
  const [labels, direction] =
    plot.along === 'x'
      ? [plot.labels.filter(({ anchor }) => anchor === 'end'), 'y']
      : [labelsUnder(plot), 'x']
  const [low, high] = [labels[0], labels.at(-1)]
  const share = (place - low[direction]) / (high[direction] - low[direction])
  return Math.round((Number(low.text) + share * (high.text - low.text)) * 100) / 100
}
