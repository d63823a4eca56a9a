import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/basics/IconButton'
import { colors, floatingShadow, sizes, space } from '@/theme'

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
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
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow
  }
})
