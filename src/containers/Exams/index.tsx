import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/surfaces'
import { DeleteExamPrompt, DeletePlannedPrompt } from '@/containers/Deletion'
import type { AnswerProps } from '@/containers/shared/exams/OutcomeSheet'
import { StorageNotices } from '@/containers/StorageNotices'
import { byCourseYear, newestFirst } from '@/domain/exams/examOrder'
import { searchByName } from '@/domain/exams/examSearch'
import { soonestFirst } from '@/domain/planned/sittings'
import { useCanSave, useRecord } from '@/store/record'
import { space } from '@/theme'
import { AddButton } from './components/AddButton'
import { ExamsTitleBar } from './components/ExamsTitleBar'
import { NoExams } from './components/NoExams'
import { NoPlanned } from './components/NoPlanned'
import { PassedRows } from './components/PassedRows'
import { PlannedRows } from './components/PlannedRows'
import { useRowDeleteWidth } from './components/RowDeleteButton'
import { SearchPill } from './components/SearchPill'
import { type Segment, Segments } from './components/Segments'
import { useRowSwipe } from './hooks/useRowSwipe'
import { useSearch } from './hooks/useSearch'

export type { Segment }

type Props = AnswerProps & {
  segment?: Segment
  /** This is an exam to bring into view, in whichever segment it is. */
  revealId?: string
  /** Follows a tap on a segment, and the end of revealing. */
  onShow: (segment: Segment) => void
  onAdd: (segment: Segment) => void
  onEdit: (id: string) => void
  onEditPlanned: (id: string) => void
  onOpenWhatIf: () => void
  onPaste: () => void
  onImport: () => Promise<unknown>
  onRestore: () => Promise<unknown>
}

const withId = <Item extends { id: string }>(items: readonly Item[], id?: string) =>
  id === undefined ? undefined : items.find((item) => item.id === id)

export function Exams(props: Props) {
  const { revealId, onShow, onAdd, onEdit, onEditPlanned, onPaste, onImport, onRestore } = props
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const planned = useRecord((state) => state.plan.planned)
  const isGrouped = useRecord((state) => !!state.plan.groupsByYear)
  const canSave = useCanSave()
  const revealed = withId(planned, revealId) ? 'toTake' : withId(exams, revealId) && 'passed'
  const segment = revealed ?? props.segment ?? 'passed'
  const isPassed = segment === 'passed'
  const other = isPassed ? 'toTake' : 'passed'
  const searches = { passed: useSearch(exams), toTake: useSearch(planned) }
  const { query, setQuery } = searches[segment]
  const matches = {
    passed: searchByName(isGrouped ? byCourseYear(exams) : newestFirst(exams), searches.passed.query),
    toTake: searchByName(soonestFirst(planned), searches.toTake.query)
  }
  const { swipe, openId } = useRowSwipe(matches[segment], useRowDeleteWidth() + space.small)
  const [idToDelete, setIdToDelete] = useState<string>()
  // Derive the dialog from the list, so that it closes in the same render that removes the row.
  const [examToDelete, plannedToDelete] = [withId(exams, idToDelete), withId(planned, idToDelete)]
  const files = { onImport, onRestore, onPaste }
  const add = () => onAdd(segment)

  function closeRowOnTap() {
    swipe.close()
    return false
  }

  function endPrompt() {
    setIdToDelete(undefined)
    swipe.close()
  }

  function showOtherMatches() {
    searches[other].setQuery(query)
    setQuery('')
    onShow(other)
  }

  const elsewhere =
    query.trim() === '' ? 0 : searchByName<{ name: string }>(isPassed ? planned : exams, query).length
  const note = elsewhere > 0 && (
    <Button
      testID="other-matches"
      look="tinted"
      label={t(`list.elsewhere.${other}`, { count: elsewhere })}
      onPress={showOtherMatches}
    />
  )
  const list = {
    query,
    openId,
    revealId,
    swipe,
    note,
    onRevealed: () => onShow(segment),
    onDelete: setIdToDelete
  }

  return (
    <View style={surfaces.fill} onStartShouldSetResponder={closeRowOnTap}>
      <ExamsTitleBar segment={segment} isGrouped={isGrouped} onOpenMenu={swipe.close} {...files} />
      <Segments selected={segment} onChoose={onShow} />
      {(isPassed ? exams : planned).length === 0 ? (
        <ScrollView contentContainerStyle={surfaces.content}>
          <StorageNotices />
          {canSave && (isPassed ? <NoExams onAdd={add} {...files} /> : <NoPlanned onAdd={add} />)}
        </ScrollView>
      ) : (
        <>
          <SearchPill query={query} onChange={setQuery} onFocus={swipe.close} />
          {isPassed ? (
            <PassedRows {...list} rows={matches.passed} isGrouped={isGrouped} onEdit={onEdit} />
          ) : (
            <PlannedRows
              {...list}
              rows={matches.toTake}
              onEdit={onEditPlanned}
              onAnswer={props.onAnswer}
              onOpenWhatIf={props.onOpenWhatIf}
            />
          )}
          {/* It would cover the Delete of the lowest row. */}
          {canSave && !openId && <AddButton label={t(isPassed ? 'list.add' : 'planned.add')} onPress={add} />}
        </>
      )}
      {examToDelete && <DeleteExamPrompt exam={examToDelete} onClose={endPrompt} />}
      {plannedToDelete && <DeletePlannedPrompt exam={plannedToDelete} onClose={endPrompt} />}
    </View>
  )
}
