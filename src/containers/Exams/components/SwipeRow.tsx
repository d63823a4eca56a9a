import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { colors, radii, space } from '@/theme'
import type { RowSwipe } from '../hooks/useRowSwipe'
import { RowDeleteButton } from './RowDeleteButton'

export type RowProps<Item> = {
  exam: Item
  open: boolean
  highlighted: boolean
  swipe: RowSwipe
  onEdit: (id: string) => void
  onDelete: (id: string) => void
  onMeasure: (exam: Item, height: number) => void
}

/** The `heading` is measured with the row, so the list needs no rows of another kind. */
type Props<Item> = RowProps<Item> & { heading?: ReactNode; children: ReactNode }

/** Slides its card aside, over a Delete button. */
export function SwipeRow<Item extends { id: string }>(props: Props<Item>) {
  const { exam, open, swipe, onDelete, onMeasure, heading, children } = props
  const { id } = exam
  const { movedId, shift } = swipe
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: movedId.get() === id ? shift.get() : 0 }]
  }))
  return (
    <View onLayout={({ nativeEvent }) => onMeasure(exam, nativeEvent.layout.height)}>
      {heading}
      <View onStartShouldSetResponderCapture={() => swipe.noteTouch(id)} style={styles.row}>
        {/* It is absent while closed, so that neither a screen reader nor the keyboard finds it. */}
        {open && <RowDeleteButton onPress={() => onDelete(id)} />}
        <Animated.View style={[styles.slider, slide]}>{children}</Animated.View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.tiles },
  // It is opaque, since a pressed row is see-through.
  slider: { borderRadius: radii.row, backgroundColor: colors.page }
})

export const rowStyles = StyleSheet.create({
  highlighted: { borderColor: colors.primary, backgroundColor: colors.tint }
})
