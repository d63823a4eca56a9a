import { useWindowDimensions } from 'react-native'
import { sizes, space } from './metrics'
import { useTextScale } from './textScale'

export const useLargeText = () => useTextScale() > 1.2

/** The width grows with the text, but never past the room between a page's gutters. */
export function useTextWidth(width: number) {
  const room = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.gutter
  return Math.min(width * useTextScale(), room)
}
