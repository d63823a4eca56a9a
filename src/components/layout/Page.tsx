import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors } from '@/theme'
import { KeyboardRoom } from './KeyboardRoom'
import { surfaces } from './surfaces'
import { TitleBar } from './TitleBar'

type Props = {
  children: ReactNode
  /** It is absent where the feature renders its own title bar. */
  title?: string
  /** It makes the status bar purple instead of white. */
  branded?: boolean
  /** A page over the tabs is white, and keeps clear of the home bar by itself. */
  pushed?: boolean
}

/** Owns a screen's safe area, status bar and room for the keyboard. */
export function Page({ children, title, branded, pushed }: Props) {
  const { goBack } = useNavigation()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <KeyboardRoom covered={pushed ? bottom : 0} style={pushed ? styles.pushed : styles.tab}>
      <FocusedStatusBar light={branded} />
      <View style={{ height: top, backgroundColor: branded ? colors.primary : colors.card }} />
      <View role="main" style={[surfaces.fill, pushed && { marginBottom: bottom }]}>
        {title && <TitleBar title={title} onBack={pushed ? goBack : undefined} />}
        {children}
      </View>
    </KeyboardRoom>
  )
}

function FocusedStatusBar({ light }: { light?: boolean }) {
  return useIsFocused() && <StatusBar barStyle={light ? 'light-content' : 'dark-content'} />
}

const styles = StyleSheet.create({
  tab: { flex: 1, backgroundColor: colors.page },
  pushed: { flex: 1, backgroundColor: colors.card }
})
