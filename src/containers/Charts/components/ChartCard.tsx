import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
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
        <AppText role="heading" font="pageTitle">
          {title}
        </AppText>
        <AppText font="meta" color="textSecondary">
          {t(`charts.about.${name}`)}
        </AppText>
      </View>
      {model.kind === 'line' && (
        <AppText testID="chart-latest" font="meta" color="textSecondary">
          {`${t('charts.now')}  `}
          <AppText font="figure" color="primary">
            {decimalText(model.points.at(-1)?.value ?? null)}
          </AppText>
        </AppText>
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
          <AppText font="meta" color="textSecondary" style={styles.keyName}>
            {name}
          </AppText>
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
