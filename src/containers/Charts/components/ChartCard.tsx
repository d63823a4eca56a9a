import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Words } from '@/components/basics/Words'
import { surfaces } from '@/components/layout/surfaces'
import { decimalText } from '@/languages/figures'
import { colors, sizes, space } from '@/theme'
import { barColor, barPlot } from '../barPlot'
import type { BarModel, ChartName, LineModel } from '../chartModels'
import { linePlot } from '../linePlot'
import { PlotDrawing } from './PlotDrawing'

const CARD_BORDER = 1

export function ChartCard({ name, model }: { name: ChartName; model: BarModel | LineModel }) {
  const { t } = useTranslation()
  const title = t(`charts.name.${name}`)
  const width =
    Math.min(useWindowDimensions().width, sizes.column) - 2 * (space.gutter + space.card + CARD_BORDER)

  return (
    <View style={[surfaces.card, styles.card]}>
      <View style={styles.heading}>
        <Words role="heading" font="pageTitle">
          {title}
        </Words>
        <Words font="meta" color="textSecondary">
          {t(`charts.about.${name}`)}
        </Words>
      </View>
      {model.kind === 'line' && (
        <Words testID="chart-latest" font="meta" color="textSecondary">
          {`${t('charts.now')}  `}
          <Words font="figure" color="primary">
            {decimalText(model.points.at(-1)?.value ?? null)}
          </Words>
        </Words>
      )}
      {model.kind === 'bars' && model.legend && <Legend names={model.legend} />}
      <PlotDrawing
        title={title}
        plot={model.kind === 'line' ? linePlot(model, width) : barPlot(model, width)}
      />
    </View>
  )
}

function Legend({ names }: { names: string[] }) {
  return (
    <View testID="chart-legend" style={[surfaces.wrappingRow, styles.legend]}>
      {names.map((name, index) => (
        <View key={name} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: colors[barColor(index, names.length)] }]} />
          <Words font="meta" color="textSecondary" style={styles.keyName}>
            {name}
          </Words>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.medium },
  heading: { gap: 2 },
  legend: { justifyContent: 'flex-end', rowGap: space.tight },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.tight },
  keyName: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 }
})
