import { Platform, type TextStyle } from 'react-native'
import { scaled } from './metrics'
import { styleTextScale } from './textScale'

/** The hero's figures are large already, and 110.00 must fit on one line. */
export const HERO_MAX_SCALE = 1.5

const font = (size: number, fontWeight: TextStyle['fontWeight'], maxScale = Infinity) => ({
  fontSize: scaled(size) * Math.min(styleTextScale, maxScale),
  fontWeight
})

export const fonts = {
  hero: font(36, '800', HERO_MAX_SCALE),
  grade: font(30, '800', HERO_MAX_SCALE),
  figure: font(20, '800'),
  tabTitle: font(20, '600'),
  pageTitle: font(16, '600'),
  rowTitle: font(15, '600'),
  // Safari zooms the page when a field with smaller text takes the focus.
  input: font(16, '500'),
  section: font(14, '700'),
  control: font(14, '600'),
  body: font(14, '400'),
  segment: font(13, '600'),
  label: font(13, '500'),
  meta: font(12, '500')
}

export type FontName = keyof typeof fonts

/** SVG text and HTML inputs do not inherit the system font on the web. */
export const systemFontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif'
})
