import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radii, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { IconButton } from '../basics/Button'
import { ListItem, type ListItemProps } from '../basics/ListItem'
import { surfaces } from '../layout/Boxes'
import { Dialog, DialogFrame } from './Dialog'

type Props = {
  title: string
  text?: string
  children: ReactNode
  footer?: ReactNode
  onClose: () => void
}

export function Sheet({ title, text, children, footer, onClose }: Props) {
  const { t } = useTranslation()
  const paddingBottom = useSafeAreaInsets().bottom + space.small
  return (
    <Dialog position="bottom" onDismiss={onClose}>
      <DialogFrame
        title={title}
        beside={
          <IconButton
            testID="close-sheet"
            label={t('common.close')}
            icon="close"
            color="text"
            style={styles.close}
            onPress={onClose}
          />
        }
        footer={<View style={[styles.foot, !!footer && surfaces.ruled, { paddingBottom }]}>{footer}</View>}
        style={styles.content}
      >
        {text && <AppText color="textSecondary">{text}</AppText>}
        <View style={styles.options}>{children}</View>
      </DialogFrame>
    </Dialog>
  )
}

export const SheetOption = ({ selected, ...item }: ListItemProps & { selected?: boolean }) => (
  <ListItem
    {...item}
    {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
    trailing={selected ? 'checkmark' : undefined}
    style={[styles.option, selected && styles.selected]}
  />
)

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.medium, gap: space.tight },
  // Its target reaches into the sheet's padding.
  close: { marginRight: -space.medium },
  options: { marginHorizontal: -space.small },
  foot: { paddingHorizontal: space.medium, paddingTop: space.tight },
  option: { padding: space.small, borderRadius: radii.button },
  selected: { backgroundColor: colors.tint }
})
