import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { colors } from '@/theme'
import type { ChartName, LineModel } from '../chartModels'
import { lineSummary, pointText } from '../chartText'
import { linePlot, touchedDot } from '../geometry/linePlot'
import { ChartCard, usePlotFrame } from './ChartCard'
import { Dots, LineMarks, Rules } from './Marks'
import { PlotSlider } from './PlotSlider'
import { PointDetails } from './PointDetails'

/** This is a hook of its own, so that a touch does not work the plot out again. */
const useLinePlot = (model: LineModel) => linePlot(useTranslation().t, model, usePlotFrame())

export function LineChart({ name, model }: { name: ChartName; model: LineModel }) {
  const { t } = useTranslation()
  // The choice is kept by id, so that it stays on its exam when the record changes. Without one it follows the newest.
  const [examId, setExamId] = useState<string>()
  const plot = useLinePlot(model)
  const last = model.points.length - 1
  const found = examId ? model.points.findIndex(({ exam }) => exam.id === examId) : -1
  const selected = found < 0 ? last : found
  const point = plot.stops[selected]!
  const grade = plot.grades.slice(selected, selected + 1)

  return (
    <ChartCard name={name}>
      <PointDetails model={model} index={selected} />
      <Caption>{t(`charts.axis.${model.figure}`)}</Caption>
      <PlotSlider
        plot={plot}
        label={`${t(`charts.name.${name}`)}. ${lineSummary(t, model)}`}
        axisTitle={t(model.overTime ? 'form.date' : 'charts.axis.averagedExams')}
        selected={selected}
        onSelect={(index) => setExamId(index === last ? undefined : model.points[index]!.exam.id)}
        textAt={(index) => pointText(t, model, index)}
        aimedAt={(at) => touchedDot(plot, at)}
      >
        <Rules rules={[{ x1: point.x, x2: point.x, y1: 0, y2: plot.base }]} color={colors.primarySoft} />
        <LineMarks plot={plot} />
        <Dots at={grade} size={9 / plot.zoom} color={colors.primarySoft} />
        <Dots at={[point]} size={11 / plot.zoom} color={colors.primary} />
      </PlotSlider>
    </ChartCard>
  )
}
