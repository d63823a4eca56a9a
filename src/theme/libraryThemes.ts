import { DefaultTheme as navigationDefaults } from '@react-navigation/native'
import { DefaultTheme as paperDefaults } from 'react-native-paper'
import { colors } from './colors'

export const navigationTheme = {
  ...navigationDefaults,
  colors: {
    ...navigationDefaults.colors,
    primary: colors.primary,
    background: colors.page,
    text: colors.text
  }
}

export const paperTheme = {
  ...paperDefaults,
  colors: { ...paperDefaults.colors, primary: colors.primary, surface: colors.card, backdrop: colors.scrim }
}
