import { useWindowDimensions } from 'react-native'

/** Returns how much larger the reader has set their text. It can change while the app is open. */
export const useTextScale = () => useWindowDimensions().fontScale

/** This is the part of that which styles must apply. Native text grows by itself. */
export const styleTextScale = 1
