import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { Message } from '@/components/feedback/Message'
import { surfaces } from '@/components/layout/surfaces'
import { StorageNotices } from '@/containers/StorageNotices'
import { space } from '@/theme'
import { ADD_BUTTON_ROOM, useRowScrolling } from '../hooks/useRowScrolling'
import type { RowSwipe } from '../hooks/useRowSwipe'
import type { RowProps } from './SwipeRow'

export type ListProps = {
  query: string
  openId: string | null
  revealId?: string
  swipe: RowSwipe
  /** It stands above the rows. */
  note: ReactNode
  onRevealed: () => void
  onDelete: (id: string) => void
}

type Props<Row> = ListProps & {
  rows: readonly Row[]
  renderRow: (row: RowProps<Row>, index: number) => ReactElement
  onEdit: (id: string) => void
}

export function ExamRows<Row extends { id: string }>(props: Props<Row>) {
  const { rows, renderRow, query, openId, revealId, swipe, note, onRevealed, onEdit, onDelete } = props
  const { t } = useTranslation()
  const { list, listProps, measureRow, measureHeader } = useRowScrolling({
    rows,
    query,
    revealId,
    onRevealed,
    onScroll: swipe.close
  })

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
            renderItem={({ item, index }) =>
              renderRow(
                {
                  exam: item,
                  open: item.id === openId,
                  highlighted: item.id === revealId,
                  swipe,
                  onEdit,
                  onDelete,
                  onMeasure: measureRow
                },
                index
              )
            }
            ListHeaderComponent={
              <View onLayout={measureHeader} style={styles.header}>
                <StorageNotices />
                {note}
                <View />
              </View>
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
  },
  // The empty last child makes the gap appear under the notices only when there are some.
  header: { gap: space.tiles }
})
