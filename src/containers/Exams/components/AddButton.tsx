import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/basics/IconButton'
import { ToastFloor } from '@/components/layout/ToastFloor'
import { colors, floatingShadow, sizes, space } from '@/theme'

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ToastFloor style={styles.corner}>
      <IconButton
        testID="add-exam"
        label={label}
        icon="add"
        color="onPrimary"
        size={30}
        preventDoubleTap
        onPress={onPress}
        style={styles.button}
      />
    </ToastFloor>
  )
}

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
