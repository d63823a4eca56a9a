import { useWindowDimensions } from 'react-native'

export const useTextScale = () => useWindowDimensions().fontScale

/** Styles must apply this much of the reader's text size. Native text grows by itself. */
export const styleTextScale = 1
