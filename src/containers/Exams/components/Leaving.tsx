import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { space } from '@/theme'

export const LEAVE_MS = 200

type Props = { leaving: boolean; onMeasure: (height: number) => void; children: ReactNode }

/** A list row that can fade while the rows below it close the gap. */
export function Leaving({ leaving, onMeasure, children }: Props) {
  const height = useSharedValue(0)
  const progress = useSharedValue(0)
  const style = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get()
  }))

  useEffect(() => {
    progress.set(leaving ? withTiming(1, { duration: LEAVE_MS }) : 0)
  }, [leaving, progress])

  return (
    <Animated.View style={style}>
      <View
        aria-hidden={leaving}
        onLayout={({ nativeEvent: { layout } }) => {
          height.set(layout.height)
          onMeasure(layout.height)
        }}
        style={[styles.row, leaving && styles.leaving]}
      >
        {children}
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.tiles },
  leaving: { pointerEvents: 'none' }
})
