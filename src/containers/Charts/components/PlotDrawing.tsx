import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg'
import { AppText } from '@/components/basics/AppText'
import { colors, space, systemFontFamily } from '@/theme'
import { LABEL_SIZE, type Plot } from '../plot'

/** Moves a baseline so that digits are centred on their label's `y`. */
const CENTRING = LABEL_SIZE * 0.35

export function PlotDrawing({ title, plot }: { title: string; plot: Plot }) {
  const { width, height, axisTitles, summary, grid, baseline, bars, line, labels } = plot
  return (
    <View testID="chart-plot" accessible role="img" aria-label={`${title}. ${summary}`} style={styles.plot}>
      <AppText font="meta" color="textSecondary">
        {axisTitles.vertical}
      </AppText>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {grid.map((rule, index) => (
          <Line key={index} {...rule} stroke={colors.hairline} />
        ))}
        {bars?.map(({ color, ...box }, index) => (
          <Rect key={index} {...box} rx={4} fill={colors[color]} />
        ))}
        <Line {...baseline} stroke={colors.outline} />
        {line && (
          <Polyline
            points={line.points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )}
        {line?.dots.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === line.dots.length - 1 ? 5 : 3}
            fill={colors.primary}
          />
        ))}
        <G fontFamily={systemFontFamily} fontSize={LABEL_SIZE}>
          {labels.map(({ x, y, text, anchor, strong }, index) => (
            <Text
              key={index}
              x={x}
              y={y + CENTRING}
              textAnchor={anchor}
              fontWeight={strong ? '700' : '400'}
              fill={strong ? colors.text : colors.textSecondary}
            >
              {text}
            </Text>
          ))}
        </G>
      </Svg>
      <AppText font="meta" color="textSecondary" centred>
        {axisTitles.horizontal}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  plot: { gap: space.tight }
})
