import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { useHasPainted } from '@/hooks/useHasPainted'
import { clearToast, shownToast, useToast } from '@/hooks/useToast'
import { colors, radii, sizes, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Announcement } from '../feedback/Announcement'

const KINDS = {
  success: { ink: 'success', panel: 'successPanel' },
  info: { ink: 'primary', panel: 'tint' },
  error: { ink: 'error', panel: 'errorPanel' }
} as const

type Kind = keyof typeof KINDS

const SUCCESS_MS = 3500

const AT_ONCE = { type: 'timing', duration: 0 } as const

let toastsShown = 0

/** A success passes by itself. Anything else waits for the student's next action. */
export function showToast(kind: Kind, message: string, detail?: string) {
  const serial = ++toastsShown
  shownToast.setState({ serial })
  Toast.show({
    type: kind,
    text1: message,
    text2: detail,
    autoHide: kind === 'success',
    visibilityTime: SUCCESS_MS,
    onHide: clearToast,
    props: { serial }
  })
}

function ToastBody({ type, text1 = '', text2, props }: ToastConfigParams<{ serial: number }>) {
  if (useToast((toast) => toast.serial) !== props.serial) return null
  const { ink, panel } = KINDS[type as Kind]
  return (
    <View style={styles.row}>
      <View
        // The key has a repeated message announced again.
        key={props.serial}
        testID="toast"
        onLayout={({ nativeEvent }) => shownToast.setState({ height: nativeEvent.layout.height })}
        style={[styles.toast, { backgroundColor: colors[panel], borderColor: colors[ink] }]}
      >
        <Announcement
          followedBy={text2}
          font="label"
          color={ink}
          centred
          numberOfLines={type === 'success' ? (text2 ? 1 : 2) : undefined}
        >
          {text1}
        </Announcement>
        {text2 && (
          <AppText role="status" font="meta" color={ink} centred>
            {text2}
          </AppText>
        )}
      </View>
    </View>
  )
}

const renderToast = (params: ToastConfigParams<{ serial: number }>) => <ToastBody {...params} />
const config = { success: renderToast, info: renderToast, error: renderToast }

/** Toasts lie over the title, between the title bar's buttons. The bar grows to hold a tall one. */
export function Toasts() {
  const { top } = useSafeAreaInsets()
  return (
    useHasPainted() && (
      <Toast config={config} swipeable={false} animationConfig={AT_ONCE} topOffset={top + space.tight} />
    )
  )
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'none', width: '100%', maxWidth: sizes.column },
  toast: {
    minHeight: 42,
    justifyContent: 'center',
    marginHorizontal: sizes.touch + space.tiles,
    paddingHorizontal: space.small,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.button
  }
})
