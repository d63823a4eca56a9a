export { type ColorName, colors, floatingShadow } from './colors'
export { radii, sizes, space } from './metrics'
export { textScale } from './textScale'
export { type FontName, fonts, hasLargeText, HERO_MAX_SCALE, systemFontFamily } from './typography'
