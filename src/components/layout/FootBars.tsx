import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useToastFloor } from '@/hooks/useToast'
import { colors, space } from '@/theme'
import { ButtonRow } from '../basics/Button'
import { Announcement } from '../feedback/Announcement'
import { surfaces } from './Boxes'

const raiseToasts = (by: number) => useToastFloor.setState((floor) => floor + by)

/** Toasts stand above this bar while its screen is shown. */
export function ToastFloor(view: ViewProps) {
  const isFocused = useIsFocused()
  const [height, setHeight] = useState(0)
  useEffect(() => {
    if (!isFocused) return
    raiseToasts(height)
    return () => raiseToasts(-height)
  }, [isFocused, height])

  // A hidden screen reports its views as empty.
  return (
    <View
      {...view}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height) || height)}
    />
  )
}

export const ActionBar = ({ children }: { children: ReactNode }) => (
  <ToastFloor style={[surfaces.ruled, styles.bar]}>
    <ButtonRow>{children}</ButtonRow>
  </ToastFloor>
)

export const PinnedWarning = ({ testID, text }: { testID: string; text: string }) => (
  <ToastFloor testID={testID} style={[styles.bar, styles.warning]}>
    <Announcement color="warning">{text}</Announcement>
  </ToastFloor>
)

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.small, backgroundColor: colors.card },
  warning: { backgroundColor: colors.warningPanel }
})
