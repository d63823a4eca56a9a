import { useIsFocused, useNavigation } from '@react-navigation/native'
import { type ReactNode, useLayoutEffect, useState } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary'
import { surfaces } from '@/components/layout/Boxes'
import { Sight, SightContext } from '@/services/inSight'

/** Wraps every screen, so that one out of sight costs nothing: it is not rendered again, laid out or reachable. */
export function ScreenFrame({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  const navigation = useNavigation()
  const focused = useIsFocused()
  const [sight] = useState(() => new Sight(navigation.isFocused))
  useLayoutEffect(() => sight.setShown(focused), [focused, sight])

  return (
    <View aria-hidden={!focused} collapsable={false} style={[surfaces.fill, !focused && styles.hidden]}>
      <SightContext value={sight}>
        <ScreenErrorBoundary onBack={onBack}>{children}</ScreenErrorBoundary>
      </SightContext>
    </View>
  )
}

const styles = StyleSheet.create({
  // It keeps the keyboard out as `inert` would, but restyles nothing, and keeps the layout and the scroll position.
  hidden: Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle, default: {} })
})
