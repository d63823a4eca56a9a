import type { ReactNode, Ref } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { Stack } from '@/components/layout/Boxes'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { decisionOn, type PlanAnswer, type RowChoices } from '@/domain/importing/compare/choices'
import type { ImportOutcome } from '@/domain/importing/compare/importChange'
import { useRowHeights } from '@/hooks/useRowHeights'
import { space, useTextScale } from '@/theme'
import type { RowActions } from '../hooks/useListAnswers'
import type { PreviewRow, useRowGroups } from '../hooks/useRowGroups'
import { CheckCard } from './CheckCard'
import { GroupHeading } from './GroupHeading'
import { InvalidCard, NotPassedCard, WaitingCard } from './OtherCards'
import { PlannedQuestion } from './RowAnswers'
import { ValidCard } from './ValidCard'

type Props = ReturnType<typeof useRowGroups> & {
  ref: Ref<FlatList<PreviewRow>>
  list: ParsedList
  choices: RowChoices
  outcome: ImportOutcome
  actions: RowActions
  onEdit: (row: PreviewRow) => void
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
    if ('errors' in row) return <InvalidCard row={row} list={list} {...common} />
    if ('waitsFor' in row) return <WaitingCard row={row} {...common} />
    const planned = outcome.planQuestions.find((question) => question.line === line)?.planned
    const onChoose = (answer: PlanAnswer) => actions.answerForPlan([row], answer)
    const question = planned && (
      <PlannedQuestion name={planned.name} selected={choices.planAnswers.get(line)} onChoose={onChoose} />
    )
    const card = { ...common, children: question }
    if (!('exam' in row))
      return (
        <NotPassedCard
          row={row}
          {...card}
          obstacle={outcome.obstacles.get(line)}
          addsToPlan={choices.addsToPlan}
        />
      )
    const decision = decisionOn(row, choices)
    const hasChosen = choices.decisions.has(line)
    return (
      <ValidCard
        row={row}
        {...card}
        decision={decision}
        hasChosen={hasChosen}
        {...outcome.linked.get(line)}
      />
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
      ListHeaderComponent={
        <Stack onLayout={measureHeader} style={styles.header}>
          {children}
        </Stack>
      }
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.medium },
  header: { paddingTop: space.medium },
  row: { paddingBottom: space.small }
})
