import { useWindowDimensions } from 'react-native'
import { sizes, space, useTextScale } from '@/theme'
import { frameOf } from '../geometry/plot'

const CARD_BORDER = 1

/** Returns the room inside the card, worked out so that the first draw need not wait for a measurement. */
export function usePlotFrame() {
  const page = Math.min(useWindowDimensions().width, sizes.column)
  const textScale = useTextScale()
  return frameOf(page - 2 * (space.gutter + space.card + CARD_BORDER), textScale)
}
