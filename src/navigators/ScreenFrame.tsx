import { useIsFocused, useNavigation } from '@react-navigation/native'
import { type ReactNode, useLayoutEffect, useState } from 'react'
import { Platform, StyleSheet, type ViewStyle } from 'react-native'
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary'
import { Inert } from '@/components/layout/Inert'
import { surfaces } from '@/components/layout/surfaces'
import { Sight, SightContext } from '@/store/inSight'

/** Around every screen. One that is out of sight costs nothing: it is neither redrawn, laid out nor reachable. */
export function ScreenFrame({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  const navigation = useNavigation()
  const focused = useIsFocused()
  const [sight] = useState(() => new Sight(navigation.isFocused))
  useLayoutEffect(() => {
    if (focused) sight.catchUp()
  }, [focused, sight])

  return (
    <Inert when={!focused} style={[surfaces.fill, !focused && styles.hidden]}>
      <SightContext value={sight}>
        <ScreenErrorBoundary onBack={onBack}>{children}</ScreenErrorBoundary>
      </SightContext>
    </Inert>
  )
}

const styles = StyleSheet.create({
  // Unlike `display: none`, this keeps the layout and the scroll position for the screen's return.
  hidden: Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle, default: {} })
})
