import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Caption } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { colors, radii, space, useTextScale } from '@/theme'
import type { RowSwipe } from '../hooks/useRowSwipe'

export type RowProps<Item> = {
  exam: Item
  open: boolean
  highlighted: boolean
  swipe: RowSwipe
  onDelete: (id: string) => void
  onMeasure: (exam: Item, height: number) => void
}

export const useRowDeleteWidth = () => 32 + 48 * useTextScale()

/** The `heading` is measured with the row, so the list needs no rows of another kind. */
type Props<Item> = RowProps<Item> & { heading?: ReactNode; children: ReactNode }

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

function RowDeleteButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  return (
    <Tappable testID="row-delete" onPress={onPress} style={[styles.delete, { width: useRowDeleteWidth() }]}>
      <Icon name="trash-outline" color="onPrimary" />
      <Caption color="onPrimary">{t('common.delete')}</Caption>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.tiles },
  // It is opaque, since a pressed row is see-through.
  slider: { borderRadius: radii.row, backgroundColor: colors.page },
  delete: {
    position: 'absolute',
    top: 0,
    bottom: space.tiles,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.line,
    borderRadius: radii.row,
    backgroundColor: colors.error
  }
})
