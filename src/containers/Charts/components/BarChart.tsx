import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Rect } from 'react-native-svg'
import { AppText } from '@/components/basics/AppText'
import { colors } from '@/theme'
import type { BarModel, ChartName } from '../chartModels'
import { barSummary, groupText } from '../chartText'
import { barPlot } from '../geometry/barPlot'
import { usePlotFrame } from '../hooks/usePlotFrame'
import { BarExams } from './BarExams'
import { ChartCard } from './ChartCard'
import { Legend } from './Legend'
import { BarMarks } from './Marks'
import { NO_STOP, PlotSlider } from './PlotSlider'

type Props = {
  name: ChartName
  model: BarModel
  onOpenExam: (id: string) => void
  /** Says where on the page the list of a bar's exams has appeared. */
  onListShown: (top: number) => void
}

export function BarChart({ name, model, onOpenExam, onListShown }: Props) {
  const { t } = useTranslation()
  const frame = usePlotFrame()
  const plot = barPlot(model, frame)
  const [chosen, setChosen] = useState(NO_STOP)
  // A course year goes when its last exam does.
  const selected = chosen < model.groups.length ? chosen : NO_STOP
  const group = model.groups[selected]
  const titles = [model.valueTitle, model.categoryTitle] as const
  const [above, below] = plot.along === 'x' ? titles : [titles[1], titles[0]]

  return (
    <>
      <ChartCard title={t(`charts.name.${name}`)} about={t(`charts.about.${name}`)}>
        {model.legend && <Legend names={model.legend} />}
        <AppText font="meta" color="textSecondary">
          {above}
        </AppText>
        <PlotSlider
          plot={plot}
          label={`${t(`charts.name.${name}`)}. ${barSummary(t, model)}`}
          axisTitle={below}
          selected={selected}
          onSelect={setChosen}
          textAt={(index) =>
            index === NO_STOP ? t('charts.noBar') : groupText(t, model, model.groups[index]!)
          }
        >
          {group && <Rect {...plot.bands[selected]} rx={6} fill={colors.tintStrong} opacity={0.6} />}
          <BarMarks plot={plot} />
        </PlotSlider>
      </ChartCard>
      {group ? (
        <BarExams model={model} group={group} onOpenExam={onOpenExam} onShown={onListShown} />
      ) : (
        <AppText font="meta" color="textSecondary" centred>
          {t('charts.tapBar')}
        </AppText>
      )}
    </>
  )
}
