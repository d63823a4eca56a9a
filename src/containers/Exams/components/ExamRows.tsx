import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, type ListRenderItem, Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { Message } from '@/components/feedback/Message'
import { Stack, surfaces } from '@/components/layout/Boxes'
import { StorageNotices } from '@/containers/StorageNotices'
import { space } from '@/theme'
import { ADD_BUTTON_ROOM, type RowScrolling, useRowScrolling } from '../hooks/useRowScrolling'
import type { RowProps } from './SwipeRow'

type Props<Item> = RowScrolling<Item> & {
  renderRow: (row: RowProps<Item>, index: number) => ReactElement
  openId: string | null
  note: ReactNode
  onDelete: (id: string) => void
}

export function ExamRows<Item extends { id: string }>(props: Props<Item>) {
  const { rows, renderRow, openId, revealId, swipe, note, onDelete } = props
  const { t } = useTranslation()
  const { list, listProps, measureRow: onMeasure, measureHeader } = useRowScrolling(props)
  const renderItem: ListRenderItem<Item> = ({ item: exam, index }) =>
    renderRow(
      { exam, open: exam.id === openId, highlighted: exam.id === revealId, swipe, onDelete, onMeasure },
      index
    )

  return (
    <GestureHandlerRootView style={surfaces.fill}>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onStartShouldSetResponderCapture={() => swipe.noteTouch(null)}
          style={surfaces.fill}
        >
          <FlatList
            ref={list}
            {...listProps}
            testID="exam-list"
            data={rows}
            renderItem={renderItem}
            ListHeaderComponent={
              // The empty last child makes the gap appear under the notices only when there are some.
              <Stack gap="tiles" onLayout={measureHeader}>
                <StorageNotices />
                {note}
                <View />
              </Stack>
            }
            ListEmptyComponent={
              <Message testID="no-matches" picture="search-outline" title={t('list.noMatches')} />
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingBottom: ADD_BUTTON_ROOM,
    // A browser applies the detector's setting only outside the scrolling view.
    ...Platform.select({ web: { touchAction: 'pan-y' } as ViewStyle })
  }
})
