import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import type { CalendarDay } from '@/domain/calendarDay'
import { type CreditPoint, creditSeriesOf } from '@/domain/deadlines/creditSeries'
import type { Deadline } from '@/domain/deadlines/deadline'
import type { Exam } from '@/domain/exams/exam'
import { dayText } from '@/languages/dates'
import { deadlineTitle } from '@/languages/deadlineText'
import { amountText } from '@/languages/graduationText'
import { colors } from '@/theme'
import { creditsPlot } from '../geometry/creditsPlot'
import { touchedDot } from '../geometry/linePlot'
import { usePlotFrame } from '../hooks/usePlotFrame'
import { ChartCard } from './ChartCard'
import { Legend } from './Legend'
import { Dots, LineMarks, Rules } from './Marks'
import { PlotSlider } from './PlotSlider'

/** There must be an exam. */
type Props = { exams: readonly Exam[]; deadlines: readonly Deadline[]; today: CalendarDay }

function pointText(t: TFunction, { date, total, deadline }: CreditPoint) {
  const words = { date: dayText(t, date), credits: amountText(t, 'credits', total) }
  return deadline
    ? t('deadlines.chart.target', { ...words, name: deadlineTitle(t, deadline) })
    : t('deadlines.chart.point', words)
}

/** A hook of its own, so that a touch does not work the plot out again. */
function useCreditsPlot({ exams, deadlines, today }: Props) {
  const points = creditSeriesOf(exams, deadlines)
  return { points, plot: creditsPlot(useTranslation().t, points, today, usePlotFrame()) }
}

export function CreditsChart(props: Props) {
  const { t } = useTranslation()
  const { points, plot } = useCreditsPlot(props)
  const [chosen, setChosen] = useState(Infinity)
  const selected = Math.min(chosen, points.length - 1)
  const targets = plot.stops.filter((_, index) => points[index]!.deadline)

  return (
    <ChartCard
      title={t('deadlines.chart.title')}
      about={t(`deadlines.chart.${targets[0] ? 'about' : 'total'}`)}
    >
      {targets.length > 0 && <Legend names={[t('deadlines.chart.deadline'), t('deadlines.chart.total')]} />}
      <PlotSlider
        plot={plot}
        label={t('deadlines.chart.title')}
        axisTitle={t('form.date')}
        selected={selected}
        onSelect={setChosen}
        textAt={(index) => pointText(t, points[index]!)}
        aimedAt={(at) => touchedDot(plot, at)}
      >
        <Rules
          rules={targets.map(({ x, y }) => ({ x1: x, x2: x, y1: y, y2: plot.base }))}
          color={colors.primarySoft}
        />
        <LineMarks plot={plot} />
        <Dots at={targets} size={13 / plot.zoom} color={colors.primarySoft} />
        <Dots at={[plot.stops[selected]!]} size={8 / plot.zoom} color={colors.primary} />
      </PlotSlider>
      {/* Below the drawing, which a longer text would otherwise move. */}
      <AppText testID="credits-point" font="control" centred>
        {pointText(t, points[selected]!)}
      </AppText>
      {props.exams.some((exam) => exam.dateUnknown) && (
        <AppText font="meta" color="textSecondary" centred>
          {t('deadlines.chart.undated')}
        </AppText>
      )}
    </ChartCard>
  )
}
