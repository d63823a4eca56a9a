import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/basics/IconButton'
import { colors, floatingShadow, sizes, space } from '@/theme'

export function AddButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  return (
    <IconButton
      testID="add-exam"
      label={t('list.add')}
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
