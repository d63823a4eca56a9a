import type { ReactNode, Ref } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useRowHeights } from '@/components/lists/useRowHeights'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { decisionOn, type PlanAnswer, type RowChoices } from '@/domain/importing/compare/choices'
import type { ImportOutcome } from '@/domain/importing/compare/importChange'
import { space, useTextScale } from '@/theme'
import type { RowActions } from '../hooks/useListAnswers'
import type { PreviewRow, RowGroup } from '../hooks/useRowGroups'
import { CheckCard } from './CheckCard'
import { GroupHeading } from './GroupHeading'
import { InvalidCard, NotPassedCard, WaitingCard } from './OtherCards'
import { PlannedQuestion } from './RowAnswers'
import { ValidCard } from './ValidCard'

type Props = {
  ref: Ref<FlatList<PreviewRow>>
  list: ParsedList
  groups: readonly RowGroup[]
  /** The rows of all the groups. */
  all: PreviewRow[]
  choices: RowChoices
  outcome: ImportOutcome
  actions: RowActions
  onEdit: (row: PreviewRow) => void
  /** Scrolls above the rows. */
  children: ReactNode
}

const lineOf = (row: PreviewRow) => String(row.line)

export function PreviewRows({ ref, list, groups, all, choices, outcome, actions, onEdit, children }: Props) {
  const { getItemLayout, measureRow, measureHeader } = useRowHeights(lineOf, 44 + 38 * useTextScale())

  function headingOver(row: PreviewRow) {
    const group = groups.find(({ members }) => members[0] === row)
    return group && <GroupHeading group={group} choices={choices} actions={actions} />
  }

  // Each card gets only its own part of the choices, so that a choice redraws no other.
  function cardOf(row: PreviewRow) {
    const { line } = row
    const common = { isLeftOut: choices.leftOut.has(line), actions, onEdit }
    if ('check' in row) return <CheckCard row={row} {...common} />
    if ('errors' in row) return <InvalidCard row={row} list={list} onEdit={onEdit} />
    if ('waitsFor' in row) return <WaitingCard row={row} {...common} />
    const planned = outcome.planQuestions.find((question) => question.line === line)?.planned
    const onChoose = (answer: PlanAnswer) => actions.answerForPlan([row], answer)
    const question = planned && (
      <PlannedQuestion planned={planned} selected={choices.planAnswers.get(line)} onChoose={onChoose} />
    )
    return 'exam' in row ? (
      <ValidCard
        row={row}
        decision={decisionOn(row, choices)}
        hasChosen={choices.decisions.has(line)}
        link={outcome.links.get(line)}
        linkedExam={outcome.linkedExams.get(line)}
        problem={outcome.problems.get(line)}
        {...common}
      >
        {question}
      </ValidCard>
    ) : (
      <NotPassedCard
        row={row}
        obstacle={outcome.obstacles.get(line)}
        canLeaveOut={choices.addsToPlan}
        {...common}
      >
        {question}
      </NotPassedCard>
    )
  }

  return (
    <FlatList
      ref={ref}
      testID="import-lines"
      data={all}
      keyExtractor={lineOf}
      getItemLayout={getItemLayout}
      renderItem={({ item }) => (
        <View onLayout={({ nativeEvent }) => measureRow(item, nativeEvent.layout.height)} style={styles.row}>
          {headingOver(item)}
          {cardOf(item)}
        </View>
      )}
      ListHeaderComponent={<View onLayout={measureHeader}>{children}</View>}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.medium },
  row: { paddingBottom: space.small }
})
