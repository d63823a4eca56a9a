import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/basics/IconButton'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { colors, floatingShadow, sizes, space } from '@/theme'
import { DeleteExamPrompt } from '../Deletion/DeleteExamPrompt'
import { pickFileToImport } from '../shared/fileTransfer'
import { StorageNotices } from '../StorageNotices'
import { ExamRows } from './components/ExamRows'
import { NoExams } from './components/NoExams'
import { RecordMenu } from './components/RecordMenu'
import { SearchPill } from './components/SearchPill'
import { useListedExams } from './hooks/useListedExams'
import { useRowActions } from './hooks/useRowActions'

type Props = {
  /** An exam to bring into view. `onRevealed` follows once it has been shown. */
  revealId?: string
  onRevealed: () => void
  onAdd: () => void
  onPaste: () => void
  onEdit: (id: string) => void
  onFilePicked: () => void
}

export function Exams({ revealId, onRevealed, onAdd, onPaste, onEdit, onFilePicked }: Props) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const { rows, leavingId, isEmpty, searchHides } = useListedExams(query)
  const { actions, openId, toDelete, endPrompt } = useRowActions(onEdit)
  const startImport = async () => (await pickFileToImport()) && onFilePicked()

  const [lastRevealId, setLastRevealId] = useState(revealId)
  if (revealId !== lastRevealId) {
    setLastRevealId(revealId)
    if (revealId && searchHides(revealId)) setQuery('')
  }
  if (isEmpty && query !== '') setQuery('')

  function closeRowOnTap() {
    actions.close()
    return false
  }

  return (
    <View style={surfaces.fill} onStartShouldSetResponder={closeRowOnTap}>
      <TitleBar
        title={t('tabs.Exams')}
        action={<RecordMenu onOpen={actions.close} onImport={startImport} onPaste={onPaste} />}
      />
      {isEmpty ? (
        <ScrollView contentContainerStyle={surfaces.content}>
          <StorageNotices />
          <NoExams onAdd={onAdd} onImport={startImport} onPaste={onPaste} />
        </ScrollView>
      ) : (
        <>
          <SearchPill query={query} onChange={setQuery} onFocus={actions.close} />
          <ExamRows {...{ rows, query, openId, leavingId, revealId, onRevealed, actions }} />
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
        </>
      )}
      {toDelete && <DeleteExamPrompt exam={toDelete} onClose={endPrompt} />}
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
