import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import type { ListState } from '@/domain/importing/apply/listState'
import { questionText } from '@/languages/importText'
import { space } from '@/theme'
import type { AnswerProps } from '../answerProps'
import { faultyRows } from '../hooks/useRowGroups'
import { ColumnMeanings } from './ColumnMeanings'
import { FillInCard } from './FillInCard'
import { NoValidRows } from './NoValidRows'
import { QuestionCard } from './QuestionCard'
import { RowCounts } from './RowCounts'
import { SkippedLines } from './SkippedLines'

type Props = AnswerProps & {
  fileName?: string
  state: ListState
  onDrafting: (isDrafting: boolean) => void
  /** What the import would do. */
  children: ReactNode
}

/** The top of the preview: what it must ask, then what the list holds. */
export function ListSummary({ fileName, state, onDrafting, children, ...asking }: Props) {
  const { t } = useTranslation()
  const { list } = asking
  const { valid, waiting, invalid, notPassed, toCheck } = list
  // Until the columns are known, it is not known which are missing.
  const asksForColumn = list.questions.some((question) => 'column' in question)
  const waits = list.unfilled.length > 0 && !asksForColumn
  const isDecided = state === 'ready' || state === 'hopeless'
  const isOnlyPlan = invalid.length === 0 && notPassed.length > 0
  // A new proposal, or the student's answer, starts the card's draft again.
  const fillIn = <FillInCard key={Object.entries(list.fillIn).join()} onDrafting={onDrafting} {...asking} />
  return (
    <View style={styles.summary}>
      {fileName && <AppText font="rowTitle">{fileName}</AppText>}
      {list.questions.map((question) => (
        <QuestionCard key={questionText(t, question, list)} question={question} {...asking} />
      ))}
      {waits && fillIn}
      <RowCounts
        valid={valid.length}
        toCheck={toCheck.length}
        waiting={waiting.length}
        invalid={faultyRows(list, state).length}
      />
      {isDecided && valid.length + toCheck.length === 0 && !isOnlyPlan && (
        <NoValidRows list={list} isHopeless={state === 'hopeless'} />
      )}
      {children}
      <View>
        {list.unfilled.length === 0 && valid.length > 0 && fillIn}
        <ColumnMeanings {...asking} />
        {list.skipped.length > 0 && <SkippedLines lines={list.skipped} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: space.small, paddingTop: space.medium }
})
