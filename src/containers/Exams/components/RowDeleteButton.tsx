import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { colors, radii, space, useTextScale } from '@/theme'

export const useRowDeleteWidth = () => 32 + 48 * useTextScale()

export function RowDeleteButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  const width = useRowDeleteWidth()
  return (
    <Tappable testID="row-delete" preventDoubleTap onPress={onPress} style={[styles.button, { width }]}>
      <Icon name="trash-outline" color="onPrimary" size={20} />
      <AppText font="meta" color="onPrimary">
        {t('common.delete')}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    bottom: space.tiles,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.row,
    backgroundColor: colors.error
  }
})
