import { StyleSheet } from 'react-native'
import type { ColorName } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Tappable, type TappableProps } from './Tappable'

type Props = Omit<TappableProps, 'children'> & {
  label: string
  icon: IconName
  color?: ColorName
  size?: number
}

export function IconButton({ label, icon, color, size, style, ...tappable }: Props) {
  return (
    <Tappable {...tappable} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' }
})
