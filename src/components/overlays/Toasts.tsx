import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { useHasPainted } from '@/hooks/useHasPainted'
import { useToastFloor } from '@/hooks/useToast'
import { colors, floatingShadow, radii, sizes, space } from '@/theme'
import { Caption } from '../basics/AppText'
import { Announcement } from '../feedback/Announcement'
import { Sparkles } from '../feedback/Sparkles'
import { surfaces } from '../layout/Boxes'
import { KeyboardRoom } from '../layout/KeyboardRoom'

const KINDS = {
  success: { ink: 'success', panel: 'successPanel' },
  lode: { ink: 'primary', panel: 'tint' },
  info: { ink: 'primary', panel: 'tint' },
  error: { ink: 'error', panel: 'errorPanel' }
} as const

type Kind = keyof typeof KINDS

const isGoodNews = (kind: string) => kind === 'success' || kind === 'lode'

const SUCCESS_MS = 3500

const AT_ONCE = { type: 'timing', duration: 0 } as const

let toastsShown = 0

/** Good news passes by itself. Anything else waits for the student's next action. */
export function showToast(kind: Kind, message: string, detail?: string) {
  Toast.show({
    type: kind,
    text1: message,
    text2: detail,
    autoHide: isGoodNews(kind),
    visibilityTime: SUCCESS_MS,
    props: { serial: ++toastsShown }
  })
}

type BodyProps = ToastConfigParams<{ serial: number }>

function ToastBody({ type, text1 = '', text2 }: BodyProps) {
  const marginBottom = useSafeAreaInsets().bottom + useToastFloor() + space.small
  const { ink, panel } = KINDS[type as Kind]
  return (
    <View style={styles.row}>
      <View
        testID="toast"
        style={[
          surfaces.row,
          styles.toast,
          { marginBottom, backgroundColor: colors[panel], borderColor: colors[ink] }
        ]}
      >
        {type === 'lode' && <Sparkles />}
        <View style={surfaces.fill}>
          <Announcement
            followedBy={text2}
            font="label"
            color={ink}
            numberOfLines={isGoodNews(type) ? 2 : undefined}
          >
            {text1}
          </Announcement>
          {text2 && (
            <Caption role="status" color={ink}>
              {text2}
            </Caption>
          )}
        </View>
      </View>
    </View>
  )
}

// The key has a repeated message announced again.
const renderToast = (toast: BodyProps) => toast.isVisible && <ToastBody key={toast.props.serial} {...toast} />
const config = Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, renderToast]))

export function Toasts() {
  return (
    useHasPainted() && (
      <KeyboardRoom style={styles.layer}>
        <View style={surfaces.fill}>
          <Toast
            config={config}
            position="bottom"
            bottomOffset={0}
            avoidKeyboard={false}
            swipeable={false}
            animationConfig={AT_ONCE}
          />
        </View>
      </KeyboardRoom>
    )
  )
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  row: { pointerEvents: 'none', width: '100%', maxWidth: sizes.column },
  toast: {
    minHeight: sizes.touch,
    gap: space.medium,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.medium,
    paddingVertical: space.choices,
    borderWidth: 1,
    borderRadius: radii.button,
    boxShadow: floatingShadow
  }
})
