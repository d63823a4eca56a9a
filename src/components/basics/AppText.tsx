import { StyleSheet, Text, type TextProps } from 'react-native'
import { type ColorName, colors, type FontName, fonts } from '@/theme'

export type AppTextProps = TextProps & { font?: FontName; color?: ColorName; centred?: boolean }

export function AppText({ font = 'body', color = 'text', centred, style, ...text }: AppTextProps) {
  return <Text {...text} style={[styles.text, styles[font], inks[color], centred && styles.centred, style]} />
}

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
)

const styles = StyleSheet.create({
  ...fonts,
  // A browser would not let a text in a row shrink below its longest word.
  text: { minWidth: 0 },
  centred: { textAlign: 'center' }
})
