import { StyleSheet } from 'react-native'
import { type ButtonProps, IconButton } from '@/components/basics/Button'
import { ToastFloor } from '@/components/layout/FootBars'
import { colors, floatingShadow, sizes, space } from '@/theme'

export const AddButton = (button: ButtonProps) => (
  <ToastFloor style={styles.corner}>
    <IconButton {...button} icon="add" color="onPrimary" size={30} style={styles.button} />
  </ToastFloor>
)

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.gutter,
    bottom: 0,
    paddingBottom: space.gutter,
    pointerEvents: 'box-none'
  },
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow
  }
})
