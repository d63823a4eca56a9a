import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Message } from '@/components/feedback/Message'
import { RadioGroup } from '@/components/form/RadioGroup'
import { surfaces } from '@/components/layout/Boxes'
import { StorageNotices } from '@/containers/StorageNotices'
import { chartSeriesOf } from '@/domain/exams/chartSeries'
import { type Exam, isSwitchedOff } from '@/domain/exams/exam'
import { useCanSave, useRecord } from '@/store/record'
import { space, useTextWidth } from '@/theme'
import { chartModel, type ChartName, CHARTS } from './chartModels'
import { BarChart, LIST_PEEK } from './components/BarChart'
import { LineChart } from './components/LineChart'

function hintFor(name: ChartName, exams: readonly Exam[]) {
  if (name === 'years' || name === 'types') return 'charts.noExams'
  return exams.some(isSwitchedOff) ? 'charts.noneInAverage' : 'charts.hint'
}

export function Charts() {
  const { t } = useTranslation()
  const [name, setName] = useState<ChartName>('career')
  const exams = useRecord((state) => state.exams)
  const canSave = useCanSave()
  const series = chartSeriesOf(exams)
  const model = chartModel(t, name, series)
  const page = useRef<ScrollView>(null)
  const pageHeight = useRef(0)
  const revealList = (top: number) =>
    page.current?.scrollTo({ y: Math.max(0, top + LIST_PEEK - pageHeight.current) })

  return (
    <ScrollView
      ref={page}
      onLayout={({ nativeEvent }) => (pageHeight.current = nativeEvent.layout.height)}
      contentContainerStyle={surfaces.content}
    >
      <RadioGroup
        label={t('charts.selector')}
        values={CHARTS}
        labelOf={(chart) => t(`charts.name.${chart}`)}
        idOf={(chart) => `chart-${CHARTS.indexOf(chart) + 1}`}
        selected={name}
        onChoose={setName}
        choiceStyle={{ flexBasis: '30%', minWidth: useTextWidth(88), paddingHorizontal: space.choices }}
      />
      <StorageNotices />
      {model?.kind === 'line' && <LineChart key={name} name={name} model={model} />}
      {model?.kind === 'bars' && <BarChart key={name} name={name} model={model} onListShown={revealList} />}
      {/* While stored data cannot be read, adding exams is no way out. */}
      {!model && canSave && (
        <Message testID="chart-hint" picture="bar-chart-outline" title={t(hintFor(name, exams))} />
      )}
    </ScrollView>
  )
}
