import { useWindowDimensions } from 'react-native'

/** How much larger the reader has set their text. It can change while the app is open. */
export const useTextScale = () => useWindowDimensions().fontScale

/** The part of that which styles must apply. Native text grows by itself. */
export const styleTextScale = 1
