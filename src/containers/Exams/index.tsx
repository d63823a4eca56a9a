import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { DeleteExamPrompt } from '@/containers/Deletion'
import { StorageNotices } from '@/containers/StorageNotices'
import type { Exam } from '@/domain/exams/exam'
import { useCanSave, useRecord } from '@/store/record'
import { space } from '@/theme'
import { AddButton } from './components/AddButton'
import { ExamRows } from './components/ExamRows'
import { ExamsTitleBar } from './components/ExamsTitleBar'
import { NoExams } from './components/NoExams'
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
  onRestore: () => Promise<unknown>
  onEdit: (id: string) => void
}

export function Exams({ revealId, onRevealed, onAdd, onPaste, onImport, onRestore, onEdit }: Props) {
  const exams = useRecord((state) => state.exams)
  const canSave = useCanSave()
  const { rows, query, setQuery } = useSearch(exams)
  const { swipe, openId } = useRowSwipe(rows, useRowDeleteWidth() + space.small)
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
      <ExamsTitleBar onOpenMenu={swipe.close} onImport={onImport} onRestore={onRestore} onPaste={onPaste} />
      {exams.length === 0 ? (
        <ScrollView contentContainerStyle={surfaces.content}>
          <StorageNotices />
          {canSave && <NoExams onAdd={onAdd} onImport={onImport} onRestore={onRestore} onPaste={onPaste} />}
        </ScrollView>
      ) : (
        <>
          <SearchPill query={query} onChange={setQuery} onFocus={swipe.close} />
          <ExamRows
            {...{ rows, query, openId, revealId, swipe, onRevealed, onEdit }}
            onDelete={setToDelete}
          />
          {/* It would cover the Delete of the lowest row. */}
          {canSave && !openId && <AddButton onPress={onAdd} />}
        </>
      )}
      {/* It closes in the draw that removes the row, and not in one after it. */}
      {toDelete && exams.some(({ id }) => id === toDelete.id) && (
        <DeleteExamPrompt exam={toDelete} onClose={endPrompt} />
      )}
    </View>
  )
}
