import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Message } from '@/components/feedback/Message'
import { RadioGroup } from '@/components/form/RadioGroup'
import { surfaces } from '@/components/layout/surfaces'
import { chartSeriesOf } from '@/domain/chartSeries'
import { useRecord } from '@/store/record'
import { space, textScale } from '@/theme'
import { chartModel, type ChartName, CHARTS } from './chartModels'
import { ChartCard } from './components/ChartCard'

export function Charts() {
  const { t } = useTranslation()
  const [selected, setSelected] = useState<ChartName>('career')
  const exams = useRecord((state) => state.exams)
  const series = useMemo(() => chartSeriesOf(exams), [exams])
  const model = chartModel(selected, series)

  return (
    <ScrollView contentContainerStyle={surfaces.content}>
      <RadioGroup
        solid
        label={t('charts.selector')}
        choices={CHARTS.map((name, index) => ({
          value: name,
          label: t(`charts.name.${name}`),
          testID: `chart-${index + 1}`
        }))}
        selected={selected}
        onChoose={setSelected}
        choiceStyle={styles.segment}
      />
      {model ? (
        <ChartCard name={selected} model={model} />
      ) : (
        <Message testID="chart-hint" picture="bar-chart-outline" title={t('charts.hint')} />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  segment: { flexBasis: '30%', minWidth: 88 * textScale, paddingHorizontal: space.choices }
})
