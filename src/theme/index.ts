export { type ColorName, colors, floatingShadow } from './colors'
export { radii, sizes, space } from './metrics'
export { textScale } from './textScale'
export { type FontName, fonts, hasLargeText, systemFontFamily } from './typography'
