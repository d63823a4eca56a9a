import { StyleSheet, type TextProps, type TextStyle } from 'react-native'
import { unstable_createElement as createElement } from 'react-native-web'
import { systemFontFamily } from '@/theme'

/** react-native-web's Text also sets up touch, layout and locale handling, which no text here uses and every screen pays for. */
export function BaseText({ numberOfLines, maxFontSizeMultiplier: _phonesOnly, style, ...props }: TextProps) {
  const clamp = numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }]
  return createElement('span', { ...props, style: [styles.text, clamp, style] })
}

const styles = StyleSheet.create({
  text: {
    position: 'relative',
    boxSizing: 'border-box',
    minWidth: 0,
    margin: 0,
    fontFamily: systemFontFamily,
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
    unicodeBidi: 'plaintext'
  },
  clamped: { display: '-webkit-box', maxWidth: '100%', overflow: 'clip', WebkitBoxOrient: 'vertical' }
} as unknown as Record<'text' | 'clamped', TextStyle>)
