import { createContext, use } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { type ColorName, colors, radii, sizes, space } from '@/theme'
import { surfaces, WrappingRow } from '../layout/Boxes'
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

const InRowContext = createContext(false)

/** The buttons in it share its width, and stack once the text is large. */
export const ButtonRow = (view: ViewProps) => (
  <InRowContext value>
    <WrappingRow {...view} />
  </InRowContext>
)

export type ButtonProps = Omit<TappableProps, 'children'> & { label: string; icon?: IconName }

export function Button({
  label,
  icon,
  look,
  style,
  ...tappable
}: ButtonProps & { look?: keyof typeof LOOKS }) {
  const { fill, ink } = LOOKS[tappable.disabled ? 'disabled' : (look ?? 'filled')]
  const fit = use(InRowContext) && surfaces.growing
  return (
    <Tappable {...tappable} style={[styles.button, fit, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} color={ink} />}
      <AppText font="control" color={ink} centred style={surfaces.shrinking}>
        {label}
      </AppText>
    </Tappable>
  )
}

type IconButtonProps = ButtonProps & { icon: IconName; color?: ColorName; size?: number }

export const IconButton = ({ label, icon, color, size, style, ...tappable }: IconButtonProps) => (
  <Tappable {...tappable} aria-label={label} style={[styles.icon, style]}>
    <Icon name={icon} color={color} size={size} />
  </Tappable>
)

export const DeleteButton = (button: ButtonProps) => (
  <IconButton {...button} icon="trash-outline" color="error" size={22} />
)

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
  icon: { alignItems: 'center', justifyContent: 'center' }
})
