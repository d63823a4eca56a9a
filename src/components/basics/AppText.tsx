import { StyleSheet, Text, type TextProps } from 'react-native'
import { type ColorName, colors, type FontName, fonts, HERO_MAX_SCALE } from '@/theme'

export type AppTextProps = TextProps & { font?: FontName; color?: ColorName; centred?: boolean }

export function AppText({ font = 'body', color = 'text', centred, style, ...text }: AppTextProps) {
  const look = [styles.text, styles[font], inks[color], centred && styles.centred, style]
  return <Text maxFontSizeMultiplier={font === 'hero' ? HERO_MAX_SCALE : undefined} {...text} style={look} />
}

export const Caption = (text: AppTextProps) => <AppText font="meta" color="textSecondary" {...text} />

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
)

const styles = StyleSheet.create({
  ...fonts,
  // A browser would not let a text in a row shrink below its longest word.
  text: { minWidth: 0 },
  centred: { textAlign: 'center' }
})
