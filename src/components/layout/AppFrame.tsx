import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, sizes } from '@/theme'
import { DoubleTapShield } from '../basics/DoubleTapShield'
import { Toasts } from '../overlays/Toasts'
import { useHasOverlay } from '../overlays/useOverlay'
import { surfaces } from './Boxes'
import { Inert } from './Inert'
import { KeyboardProvider } from './KeyboardRoom'

export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider style={styles.window}>
      <KeyboardProvider>
        <Portal.Host>
          <Column>{children}</Column>
        </Portal.Host>
        <Toasts />
      </KeyboardProvider>
      <DoubleTapShield />
    </SafeAreaProvider>
  )
}

function Column({ children }: { children: ReactNode }) {
  // A browser turns with the phone, which puts the notch at one side.
  const { left, right } = useSafeAreaInsets()
  return (
    <View style={[surfaces.fill, { paddingLeft: left, paddingRight: right }]}>
      <Inert when={useHasOverlay()} style={styles.column}>
        {children}
      </Inert>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.tintStrong },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    backgroundColor: colors.page
  }
})
