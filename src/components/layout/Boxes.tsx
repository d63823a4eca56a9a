import { LinearGradient } from 'expo-linear-gradient'
import type { ComponentProps } from 'react'
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import { type ColorName, colors, radii, space, useTextWidth } from '@/theme'

type Props = ViewProps & { gap?: keyof typeof space }

const box = (base: ViewStyle | undefined, usualGap: keyof typeof space) =>
  function Box({ gap = usualGap, style, ...view }: Props) {
    return <View {...view} style={[base, gaps[gap], style]} />
  }

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }]))
)

export const surfaces = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  flexible: { flexGrow: 1, maxWidth: '100%' },
  wholeRow: { width: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  trailing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.tint },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  card: {
    padding: space.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card
  },
  panel: { paddingHorizontal: space.medium, paddingVertical: space.tiles, borderRadius: radii.button },
  hero: { gap: space.tight, padding: space.card, borderRadius: radii.hero },
  content: { flexGrow: 1, padding: space.gutter, gap: space.card }
})

export const Stack = box(undefined, 'small')
export const Row = box(surfaces.row, 'small')
export const Card = box(surfaces.card, 'medium')

/** Its children stand side by side while they fit, and stack once the text is large. */
export const WrappingRow = box(surfaces.wrapping, 'tiles')

/** Takes the spare room of a `WrappingRow`, and wraps where less than `width`, at the reader's text size, is left. */
export const Cell = ({ width, style, ...view }: Props & { width: number }) => (
  <Stack
    gap="none"
    {...view}
    style={[{ flexGrow: 1, flexShrink: 1, flexBasis: useTextWidth(width) }, style]}
  />
)

export const Panel = ({ tone = 'tint', style, ...view }: Props & { tone?: ColorName }) => (
  <Stack {...view} style={[surfaces.panel, { backgroundColor: colors[tone] }, style]} />
)

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } }

export const Hero = (view: ViewProps) => (
  <LinearGradient
    {...view}
    {...DIAGONAL}
    colors={[colors.primary, colors.primaryBright]}
    style={surfaces.hero}
  />
)

/** It takes the focus, so that the keyboard can scroll a page that has no control. */
export const ScrollPage = (scroll: ComponentProps<typeof ScrollView>) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={surfaces.content}
    {...scroll}
  />
)
