import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native'
import { Rect } from 'react-native-svg'
import { Caption } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Row, Stack, surfaces, WrappingRow } from '@/components/layout/Boxes'
import { ExamLinks } from '@/containers/shared/exams/ExamLists'
import { colors, space } from '@/theme'
import type { BarModel, ChartName } from '../chartModels'
import { barSummary, groupText, groupTitle } from '../chartText'
import { barColor, barPlot } from '../geometry/barPlot'
import { ChartCard, usePlotFrame } from './ChartCard'
import { BarMarks } from './Marks'
import { NO_STOP, PlotSlider } from './PlotSlider'

/** The list of a bar's exams is at least as tall as its title and two exams, so the plot stays put when it shortens. */
export const LIST_PEEK = 170

/** `onListShown` is told where on the page that list has appeared. */
type Props = { name: ChartName; model: BarModel; onListShown: (top: number) => void }

export function BarChart({ name, model, onListShown }: Props) {
  const { t } = useTranslation()
  const frame = usePlotFrame()
  const plot = barPlot(model, frame)
  const [chosen, setChosen] = useState(NO_STOP)
  const hasShownList = useRef(false)
  // A course year goes when its last exam does.
  const selected = chosen < model.groups.length ? chosen : NO_STOP
  const group = model.groups[selected]
  const titles = [model.valueTitle, model.categoryTitle] as const
  const [above, below] = plot.along === 'x' ? titles : [titles[1], titles[0]]

  function onListLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!hasShownList.current) onListShown(nativeEvent.layout.y)
    hasShownList.current = true
  }

  return (
    <>
      <ChartCard name={name}>
        {model.legend && <Legend names={model.legend} />}
        <Caption>{above}</Caption>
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
        <Stack testID="chart-exams" onLayout={onListLayout} style={{ minHeight: LIST_PEEK }}>
          <SectionTitle>{groupTitle(t, model, group)}</SectionTitle>
          <ExamLinks key={group.label} testID="chart-exam" exams={[...group.exams].reverse()} />
        </Stack>
      ) : (
        <Caption centred>{t('charts.tapBar')}</Caption>
      )}
    </>
  )
}

const Legend = ({ names }: { names: string[] }) => (
  <WrappingRow testID="chart-legend" style={styles.legend}>
    {names.map((name, index) => (
      <Row key={name} gap="tight" style={surfaces.shrinking}>
        <View style={[styles.swatch, { backgroundColor: colors[barColor(index, names.length)] }]} />
        <Caption style={surfaces.shrinking}>{name}</Caption>
      </Row>
    ))}
  </WrappingRow>
)

const styles = StyleSheet.create({
  legend: { justifyContent: 'flex-end', rowGap: space.tight },
  swatch: { width: 10, height: 10, borderRadius: 3 }
})
