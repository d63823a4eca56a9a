import { useKeyboardState } from 'react-native-keyboard-controller'

/** The focus would not tell, because Android's Back closes the keyboard and leaves the field focused. */
export const useIsTyping = () => useKeyboardState((keyboard) => keyboard.isVisible)

/** Only a browser needs to be told. */
export const useReportTyping = (_focused: boolean): void => undefined
