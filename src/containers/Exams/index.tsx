import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { LinkRows } from '@/components/basics/LinkRow'
import { RadioGroup } from '@/components/form/RadioGroup'
import { ScrollPage, surfaces } from '@/components/layout/Boxes'
import { DeleteExamPrompt, DeletePlannedPrompt } from '@/containers/Deletion'
import { WhatIfRow } from '@/containers/shared/forecast/WhatIfRow'
import { StorageNotices } from '@/containers/StorageNotices'
import { withId } from '@/domain/changes'
import type { Exam } from '@/domain/exams/exam'
import { byCourseYear, newestFirst } from '@/domain/exams/examOrder'
import { searchByName } from '@/domain/exams/examSearch'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { isDue, soonestFirst } from '@/domain/planned/sittings'
import { useToday } from '@/hooks/useToday'
import { useCanSave, useRecord } from '@/store/record'
import { space, useTextWidth } from '@/theme'
import { AddButton } from './components/AddButton'
import { ExamRow } from './components/ExamRow'
import { ExamRows } from './components/ExamRows'
import { ExamsTitleBar } from './components/ExamsTitleBar'
import { NoExams, NoPlanned } from './components/NoExams'
import { PlannedRow } from './components/PlannedRow'
import { SearchPill } from './components/SearchPill'
import { type RowProps, useRowDeleteWidth } from './components/SwipeRow'
import { useRowSwipe } from './hooks/useRowSwipe'
import { useSearch } from './hooks/useSearch'

const SEGMENTS = ['passed', 'toTake'] as const

export type Segment = (typeof SEGMENTS)[number]

type Props = {
  segment?: Segment
  /** The list brings this exam into view, in whichever segment it is. */
  revealId?: string
  /** It follows a tap on a segment, and the end of revealing. */
  onShow: (segment: Segment) => void
}

export function Exams({ segment: chosen = 'passed', revealId, onShow }: Props) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const today = useToday()
  const exams = useRecord((state) => state.exams)
  const planned = useRecord((state) => state.plan.planned)
  const isGrouped = useRecord((state) => !!state.plan.groupsByYear)
  const canSave = useCanSave()
  const segment = withId(planned, revealId) ? 'toTake' : withId(exams, revealId) ? 'passed' : chosen
  const isPassed = segment === 'passed'
  const other = isPassed ? 'toTake' : 'passed'
  const searches = { passed: useSearch(exams), toTake: useSearch(planned) }
  const { query, setQuery } = searches[segment]
  const passed = searchByName(isGrouped ? byCourseYear(exams) : newestFirst(exams), searches.passed.query)
  const toTake = searchByName(soonestFirst(planned), searches.toTake.query)
  const { swipe, openId } = useRowSwipe(isPassed ? passed : toTake, useRowDeleteWidth() + space.small)
  const [idToDelete, setIdToDelete] = useState<string>()
  // Derive the dialog from the list, so that it closes in the same render that removes the row.
  const examToDelete = withId(exams, idToDelete)
  const plannedToDelete = withId(planned, idToDelete)
  const add = {
    testID: 'add-exam',
    label: t(isPassed ? 'list.add' : 'planned.add'),
    onPress: () => navigate(isPassed ? 'ExamForm' : 'PlannedExam')
  }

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
  const note =
    elsewhere > 0 ? (
      <Button
        testID="other-matches"
        look="tinted"
        label={t(`list.elsewhere.${other}`, { count: elsewhere })}
        onPress={showOtherMatches}
      />
    ) : (
      !isPassed &&
      query === '' && (
        <LinkRows>
          <WhatIfRow />
        </LinkRows>
      )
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
  const renderPassed = (row: RowProps<Exam>, index: number) => (
    <ExamRow {...row} startsYear={isGrouped && passed[index - 1]?.courseYear !== row.exam.courseYear} />
  )
  const renderToTake = (row: RowProps<PlannedExam>) => <PlannedRow {...row} due={isDue(row.exam, today)} />

  return (
    <View style={surfaces.fill} onStartShouldSetResponder={closeRowOnTap}>
      <ExamsTitleBar isPassed={isPassed} isGrouped={isGrouped} onOpenMenu={swipe.close} />
      <RadioGroup
        label={t('tabs.Exams')}
        values={SEGMENTS}
        labelOf={(value) => t(`list.segment.${value}`)}
        idOf={(value) => (value === 'passed' ? 'exams-passed' : 'exams-to-take')}
        selected={segment}
        onChoose={onShow}
        style={styles.segments}
        choiceStyle={{ flexBasis: useTextWidth(64) }}
      />
      {(isPassed ? exams : planned).length === 0 ? (
        <ScrollPage>
          <StorageNotices />
          {canSave && (isPassed ? <NoExams {...add} /> : <NoPlanned {...add} />)}
        </ScrollPage>
      ) : (
        <>
          <SearchPill query={query} onChange={setQuery} onFocus={swipe.close} />
          {isPassed && <ExamRows {...list} rows={passed} renderRow={renderPassed} />}
          {!isPassed && <ExamRows {...list} rows={toTake} renderRow={renderToTake} />}
          {/* It would cover the Delete of the lowest row. */}
          {canSave && !openId && <AddButton {...add} />}
        </>
      )}
      {examToDelete && <DeleteExamPrompt exam={examToDelete} onClose={endPrompt} />}
      {plannedToDelete && <DeletePlannedPrompt exam={plannedToDelete} onClose={endPrompt} />}
    </View>
  )
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.gutter, marginTop: space.small }
})
