import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Message } from '@/components/feedback/Message'
import { surfaces } from '@/components/layout/surfaces'
import type { Exam } from '@/domain/exam'
import { space } from '@/theme'
import { StorageNotices } from '../../StorageNotices'
import type { RowActions } from '../hooks/useRowActions'
import { ADD_BUTTON_ROOM, useRowScrolling } from '../hooks/useRowScrolling'
import { ExamRow } from './ExamRow'

type Props = {
  rows: readonly Exam[]
  query: string
  openId: string | null
  leavingId?: string
  revealId?: string
  onRevealed: () => void
  actions: RowActions
}

export function ExamRows({ rows, query, openId, leavingId, revealId, onRevealed, actions }: Props) {
  const { t } = useTranslation()
  const { list, listProps, measureRow, measureHeader } = useRowScrolling({
    rows,
    query,
    revealId,
    onRevealed,
    onScroll: actions.close
  })

  return (
    <GestureHandlerRootView style={surfaces.fill}>
      <FlatList
        ref={list}
        {...listProps}
        testID="exam-list"
        data={rows}
        renderItem={({ item }) => (
          <ExamRow
            exam={item}
            open={item.id === openId}
            leaving={item.id === leavingId}
            highlighted={item.id === revealId}
            actions={actions}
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
        windowSize={5}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: ADD_BUTTON_ROOM },
  // The empty last child makes the gap appear under the notices only when there are some.
  header: { gap: space.tiles }
})
