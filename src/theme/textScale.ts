import { PixelRatio } from 'react-native'

/** How much larger the reader has set their text. */
export const textScale = PixelRatio.getFontScale()

/** The part of that which styles must apply. Native text grows by itself. */
export const styleTextScale = 1
