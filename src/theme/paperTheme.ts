import { DefaultTheme } from 'react-native-paper'
import { colors } from './colors'

export const paperTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, surface: colors.card, backdrop: colors.scrim }
}
