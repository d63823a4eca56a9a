import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { RadioGroup } from '@/components/form/RadioGroup'
import { surfaces } from '@/components/layout/surfaces'
import { StorageNotices } from '@/containers/StorageNotices'
import { chartSeriesOf } from '@/domain/exams/chartSeries'
import { useRecord } from '@/store/record'
import { space, useTextWidth } from '@/theme'
import { chartModel, type ChartName, CHARTS } from './chartModels'
import { BarChart } from './components/BarChart'
import { LIST_PEEK } from './components/BarExams'
import { LineChart } from './components/LineChart'
import { NoChart } from './components/NoChart'

export function Charts({ onOpenExam }: { onOpenExam: (id: string) => void }) {
  const { t } = useTranslation()
  const [name, setName] = useState<ChartName>('career')
  const exams = useRecord((state) => state.exams)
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
        choices={CHARTS.map((value, index) => ({
          value,
          label: t(`charts.name.${value}`),
          testID: `chart-${index + 1}`
        }))}
        selected={name}
        onChoose={setName}
        choiceStyle={[styles.segment, { minWidth: useTextWidth(88) }]}
      />
      {model && <StorageNotices />}
      {model?.kind === 'line' && <LineChart key={name} {...{ name, model, onOpenExam }} />}
      {model?.kind === 'bars' && (
        <BarChart key={name} {...{ name, model, onOpenExam }} onListShown={revealList} />
      )}
      {!model && <NoChart name={name} exams={exams} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  segment: { flexBasis: '30%', paddingHorizontal: space.choices }
})
