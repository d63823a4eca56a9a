import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { colors, floatingShadow, radii, sizes, space } from '@/theme'
import { Icon } from '../basics/Icon'
import { useHasPainted } from '@/hooks/useHasPainted'
import { Announcement } from '../feedback/Announcement'

const KINDS = {
  success: { icon: 'checkmark-circle', ink: 'success', panel: 'successPanel', milliseconds: 3500 },
  info: { icon: 'information-circle', ink: 'primary', panel: 'tint', milliseconds: 3500 },
  error: { icon: 'alert-circle', ink: 'error', panel: 'errorPanel', milliseconds: 7000 }
} as const

type Kind = keyof typeof KINDS

let toastsShown = 0

export function showToast(kind: Kind, message: string) {
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: KINDS[kind].milliseconds,
    props: { serial: ++toastsShown }
  })
}

function renderToast({ type, text1 = '', isVisible, props }: ToastConfigParams<{ serial: number }>) {
  if (!isVisible) return null
  const { icon, ink, panel } = KINDS[type as Kind]
  return (
    // The key has a repeated message announced again.
    <View key={props.serial} testID="toast" style={[styles.toast, { backgroundColor: colors[panel] }]}>
      <Icon name={icon} color={ink} />
      <Announcement font="control" color={ink} style={styles.message}>
        {text1}
      </Announcement>
    </View>
  )
}

const config = { success: renderToast, info: renderToast, error: renderToast }

export function Toasts() {
  const { top } = useSafeAreaInsets()
  return useHasPainted() && <Toast config={config} swipeable={false} topOffset={top + space.tight} />
}

const styles = StyleSheet.create({
  toast: {
    // It lies over the title bar, whose buttons must keep working.
    pointerEvents: 'none',
    width: '94%',
    maxWidth: sizes.column - space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiles,
    padding: space.medium,
    borderRadius: radii.button,
    boxShadow: floatingShadow
  },
  message: { flex: 1 }
})
