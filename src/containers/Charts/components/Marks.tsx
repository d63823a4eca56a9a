import { G, Path, Rect, Text } from 'react-native-svg'
import { colors, systemFontFamily } from '@/theme'
import { type BarPlot, LABEL_SIZE, type LinePlot, type Plot, type Point, type Rule } from '../geometry/plot'

// A touch leaves these parts of a drawing as they are. Marks of one kind share a path, since elements are costly.

/** Moves a baseline so that digits are centred on their label's `y`. */
const CENTRING = LABEL_SIZE * 0.35

const pair = (x: number, y: number) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
const rulesPath = (rules: Rule[]) =>
  rules.map(({ x1, y1, x2, y2 }) => `M${pair(x1, y1)}L${pair(x2, y2)}`).join('')

export function Dots({ at, size, color }: { at: Point[]; size: number; color: string }) {
  if (at.length === 0) return null
  const path = at.map(({ x, y }) => `M${pair(x, y)}h0.01`).join('')
  return <Path d={path} stroke={color} strokeWidth={size} strokeLinecap="round" />
}

export const Rules = ({ rules, color }: { rules: Rule[]; color: string }) => (
  <Path d={rulesPath(rules)} stroke={color} />
)

const Labels = ({ labels }: Pick<Plot, 'labels'>) => (
  <G fontFamily={systemFontFamily} fontSize={LABEL_SIZE} fill={colors.textSecondary}>
    {labels.map(({ x, y, text, anchor, strong }, index) => (
      <Text
        key={index}
        x={x}
        y={y + CENTRING}
        textAnchor={anchor}
        {...(strong && { fontWeight: '700', fill: colors.text })}
      >
        {text}
      </Text>
    ))}
  </G>
)

export function LineMarks({ plot }: { plot: LinePlot }) {
  return (
    <>
      <Rules rules={plot.grid} color={colors.hairline} />
      <Rules rules={plot.axis} color={colors.outline} />
      <Dots at={plot.gradeDots} size={5 / plot.zoom} color={colors.primarySoft} />
      <Path
        d={`M${plot.line.map(({ x, y }) => pair(x, y)).join('L')}`}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5 / plot.zoom}
        strokeLinejoin="round"
      />
      <Dots at={plot.dots} size={6 / plot.zoom} color={colors.primary} />
      <Labels labels={plot.labels} />
    </>
  )
}

export function BarMarks({ plot }: { plot: BarPlot }) {
  return (
    <>
      <Rules rules={plot.grid} color={colors.hairline} />
      {plot.bars.map(({ color, ...box }, index) => (
        <Rect key={index} {...box} rx={4} fill={colors[color]} />
      ))}
      <Rules rules={plot.axis} color={colors.outline} />
      <Labels labels={plot.labels} />
    </>
  )
}
