import { Dimensions } from 'react-native'
import { moderateScale } from 'react-native-size-matters'

const GENTLE = 0.3
const LARGEST_GROWTH = 1.1

/** Grows a size gently with the screen's width. It never shrinks, so small phones keep legible text. */
export const scaled = (size: number) =>
  Math.round(Math.max(size, Math.min(moderateScale(size, GENTLE), size * LARGEST_GROWTH)))

const isNarrow = Dimensions.get('window').width < 340

export const space = {
  none: 0,
  line: 2,
  tight: 4,
  // Six choices of 44 points must fit one row on a 320-point screen.
  choices: isNarrow ? 3 : 6,
  small: 8,
  tiles: 10,
  medium: 12,
  card: 16,
  gutter: 20
} as const

export const radii = { input: 10, button: 12, row: 14, hero: 16, sheet: 20 } as const

export const sizes = { touch: 44, control: scaled(46), floatingButton: 56, column: 520 } as const
