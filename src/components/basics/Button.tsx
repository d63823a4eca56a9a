import { StyleSheet } from 'react-native'
import { type ColorName, colors, radii, sizes, space } from '@/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Tappable, type TappableProps } from './Tappable'

const LOOKS = {
  filled: { fill: 'primary', ink: 'onPrimary' },
  tinted: { fill: 'tint', ink: 'primary' },
  bare: { fill: 'clear', ink: 'primary' },
  danger: { fill: 'error', ink: 'onPrimary' },
  disabled: { fill: 'inputFill', ink: 'textSecondary' }
} satisfies Record<string, { fill: ColorName; ink: ColorName }>

type Props = Omit<TappableProps, 'children'> & { label: string; icon?: IconName; look?: keyof typeof LOOKS }

export function Button({ label, icon, look = 'filled', style, ...tappable }: Props) {
  const { fill, ink } = LOOKS[tappable.disabled ? 'disabled' : look]
  return (
    <Tappable
      preventDoubleTap
      {...tappable}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon name={icon} color={ink} size={20} />}
      <AppText font="control" color={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
    borderRadius: radii.button
  },
  label: { flexShrink: 1 }
})
