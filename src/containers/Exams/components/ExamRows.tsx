import { useTranslation } from 'react-i18next'
import { FlatList, Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { Message } from '@/components/feedback/Message'
import { surfaces } from '@/components/layout/surfaces'
import { StorageNotices } from '@/containers/StorageNotices'
import type { Exam } from '@/domain/exams/exam'
import { space } from '@/theme'
import { ADD_BUTTON_ROOM, useRowScrolling } from '../hooks/useRowScrolling'
import type { RowSwipe } from '../hooks/useRowSwipe'
import { ExamRow } from './ExamRow'

type Props = {
  rows: readonly Exam[]
  query: string
  openId: string | null
  revealId?: string
  swipe: RowSwipe
  onRevealed: () => void
  onEdit: (id: string) => void
  onDelete: (exam: Exam) => void
}

export function ExamRows({ rows, query, openId, revealId, swipe, onRevealed, onEdit, onDelete }: Props) {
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
            renderItem={({ item }) => (
              <ExamRow
                exam={item}
                open={item.id === openId}
                highlighted={item.id === revealId}
                swipe={swipe}
                onEdit={onEdit}
                onDelete={onDelete}
                onMeasure={measureRow}
              />
            )}
            ListHeaderComponent={
              <View onLayout={measureHeader} style={styles.header}>
                <StorageNotices />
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
