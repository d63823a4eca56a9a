import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radii, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Icon, type IconName } from '../basics/Icon'
import { IconBadge } from '../basics/IconBadge'
import { IconButton } from '../basics/IconButton'
import { Tappable } from '../basics/Tappable'
import { surfaces } from '../layout/surfaces'
import { Dialog, DialogFrame } from './Dialog'

type Props = {
  title: string
  children: ReactNode
  /** This option stays in sight under a list that scrolls. */
  footer?: ReactNode
  onClose: () => void
}

export function Sheet({ title, children, footer, onClose }: Props) {
  const { t } = useTranslation()
  const paddingBottom = useSafeAreaInsets().bottom + space.small
  return (
    <Dialog isSheet onDismiss={onClose}>
      <DialogFrame title={title}>
        {(heading) => (
          <>
            <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
              <View style={styles.head}>
                <View style={surfaces.fill}>{heading}</View>
                <IconButton
                  testID="close-sheet"
                  label={t('common.close')}
                  icon="close"
                  preventDoubleTap
                  onPress={onClose}
                />
              </View>
              {children}
            </ScrollView>
            <View style={[styles.foot, !!footer && styles.ruled, { paddingBottom }]}>{footer}</View>
          </>
        )}
      </DialogFrame>
    </Dialog>
  )
}

export function SheetText({ children }: { children: string }) {
  return (
    <AppText color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  )
}

type OptionProps = {
  testID: string
  icon?: IconName
  label: string
  detail?: string
  selected?: boolean
  onPress: () => unknown
}

export function SheetOption({ icon, label, detail, selected, ...tappable }: OptionProps) {
  return (
    <Tappable
      {...tappable}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      preventDoubleTap
      style={[styles.option, selected && styles.selected]}
    >
      {icon && <IconBadge icon={icon} />}
      <View style={surfaces.fill}>
        <AppText font="rowTitle">{label}</AppText>
        {!!detail && (
          <AppText font="meta" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {selected && <Icon name="checkmark" color="primary" size={20} />}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.medium, paddingTop: space.small, paddingBottom: space.tight },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.small,
    paddingVertical: space.tight
  },
  text: { paddingHorizontal: space.small, paddingBottom: space.small },
  foot: { paddingHorizontal: space.medium },
  ruled: { paddingTop: space.tight, borderTopWidth: 1, borderColor: colors.hairline },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.small,
    borderRadius: radii.button
  },
  selected: { backgroundColor: colors.tint }
})
