import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Portal } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { colors, sizes } from '@/theme'
import { DoubleTapShield } from '../basics/DoubleTapShield'
import { Toasts } from '../overlays/Toasts'
import { useHasOverlay } from '../overlays/useOverlay'
import { Inert } from './Inert'
import { KeyboardProvider } from './KeyboardRoom'

/** The app's centred column, with dialogs and then toasts drawn over it. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider style={styles.window}>
      <KeyboardProvider>
        <Portal.Host>
          <Column>{children}</Column>
        </Portal.Host>
      </KeyboardProvider>
      <Toasts />
      <DoubleTapShield />
    </SafeAreaProvider>
  )
}

function Column({ children }: { children: ReactNode }) {
  return (
    <Inert when={useHasOverlay()} style={styles.column}>
      {children}
    </Inert>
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
