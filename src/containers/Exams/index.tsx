import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/basics/IconButton'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import type { Exam } from '@/domain/exam'
import { useCanSave, useRecord } from '@/store/record'
import { colors, floatingShadow, sizes, space } from '@/theme'
import { DeleteExamPrompt } from '../Deletion/DeleteExamPrompt'
import { StorageNotices } from '../StorageNotices'
import { ExamRows } from './components/ExamRows'
import { NoExams } from './components/NoExams'
import { RecordMenu } from './components/RecordMenu'
import { useRowDeleteWidth } from './components/RowDeleteButton'
import { SearchPill } from './components/SearchPill'
import { useRowSwipe } from './hooks/useRowSwipe'
import { useSearch } from './hooks/useSearch'

type Props = {
  /** An exam to bring into view. `onRevealed` follows once it has been shown. */
  revealId?: string
  onRevealed: () => void
  onAdd: () => void
  onPaste: () => void
  onImport: () => Promise<unknown>
  onEdit: (id: string) => void
}

export function Exams({ revealId, onRevealed, onAdd, onPaste, onImport, onEdit }: Props) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const canSave = useCanSave()
  const { rows, query, setQuery } = useSearch(exams)
  const { swipe, openId } = useRowSwipe(useRowDeleteWidth() + space.small)
  const [toDelete, setToDelete] = useState<Exam>()

  function closeRowOnTap() {
    swipe.close()
    return false
  }

  function endPrompt() {
    setToDelete(undefined)
    swipe.close()
  }

  return (
    <View style={surfaces.fill} onStartShouldSetResponder={closeRowOnTap}>
      <TitleBar
        title={t('tabs.Exams')}
        action={<RecordMenu onOpen={swipe.close} onImport={onImport} onPaste={onPaste} />}
      />
      {exams.length === 0 ? (
        <ScrollView contentContainerStyle={surfaces.content}>
          <StorageNotices />
          {canSave && <NoExams onAdd={onAdd} onImport={onImport} onPaste={onPaste} />}
        </ScrollView>
      ) : (
        <>
          <SearchPill query={query} onChange={setQuery} onFocus={swipe.close} />
          <ExamRows
            {...{ rows, query, openId, revealId, swipe, onRevealed, onEdit }}
            onDelete={setToDelete}
          />
          {/* It would cover the Delete of the lowest row. */}
          {canSave && !openId && (
            <IconButton
              testID="add-exam"
              label={t('list.add')}
              icon="add"
              color="onPrimary"
              size={30}
              preventDoubleTap
              onPress={onAdd}
              style={styles.add}
            />
          )}
        </>
      )}
      {/* It closes in the draw that removes the row, and not in one after it. */}
      {toDelete && exams.some(({ id }) => id === toDelete.id) && (
        <DeleteExamPrompt exam={toDelete} onClose={endPrompt} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  add: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow
  }
})
