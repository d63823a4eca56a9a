import Ionicons from '@expo/vector-icons/Ionicons'
import { View } from 'react-native'
import { type ColorName, colors } from '@/theme'

export type IconName = keyof typeof Ionicons.glyphMap

type Props = { name: IconName; color?: ColorName; size?: number }

export function Icon({ name, color = 'textSecondary', size = 20 }: Props) {
  return (
    // The box keeps the layout still while the icon font loads.
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  )
}
