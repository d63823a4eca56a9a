import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { View, type ViewProps } from 'react-native'
import { useToast } from '@/hooks/useToast'

const raiseToasts = (by: number) => useToast.setState(({ floor }) => ({ floor: floor + by }))

/** This is a bar at the foot of a screen. Toasts stand above it while that screen is shown. */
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
