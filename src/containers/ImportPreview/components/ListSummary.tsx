import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Announcement } from '@/components/feedback/Announcement'
import { Panel } from '@/components/layout/Boxes'
import type { ListState } from '@/domain/importing/apply/listState'
import { questionText } from '@/languages/importText'
import type { AnswerProps } from '../hooks/useListAnswers'
import { faultyRows } from '../hooks/useRowGroups'
import { ColumnMeanings } from './ColumnMeanings'
import { FillInCard } from './FillInCard'
import { RowErrors } from './OtherCards'
import { QuestionCard } from './QuestionCard'
import { RowCounts } from './RowCounts'
import { SkippedLines } from './SkippedLines'

type Props = AnswerProps & {
  state: ListState
  onDrafting: (isDrafting: boolean) => void
  children: ReactNode
}

export function ListSummary({ state, onDrafting, children, ...asking }: Props) {
  const { t } = useTranslation()
  const { list } = asking
  const { valid, invalid, notPassed, toCheck } = list
  // Until the columns are known, it is not known which are missing.
  const asksForColumn = list.questions.some((question) => 'column' in question)
  const isDecided = state === 'ready' || state === 'hopeless'
  const isOnlyPlan = invalid.length === 0 && notPassed.length > 0
  // A new proposal, or the student's answer, starts the card's draft again.
  const fillIn = <FillInCard key={Object.entries(list.fillIn).join()} onDrafting={onDrafting} {...asking} />

  return (
    <>
      {list.questions.map((question) => (
        <QuestionCard key={questionText(t, question, list)} question={question} {...asking} />
      ))}
      {list.unfilled.length > 0 && !asksForColumn && fillIn}
      <RowCounts {...list} invalid={faultyRows(list, state)} />
      {isDecided && valid.length + toCheck.length === 0 && !isOnlyPlan && (
        <Panel testID="import-refused" tone="errorPanel">
          <Announcement font="pageTitle" color="error">
            {t('import.noValidRows')}
          </Announcement>
          {/* A hopeless list shows no rows, so its first error stands for them all. */}
          {state === 'hopeless' && <RowErrors row={invalid[0]!} list={list} />}
          {state === 'hopeless' && <Caption color="text">{t('import.hopeless')}</Caption>}
        </Panel>
      )}
      {children}
      {list.unfilled.length === 0 && valid.length > 0 && fillIn}
      <ColumnMeanings {...asking} />
      {list.skipped.length > 0 && <SkippedLines lines={list.skipped} />}
    </>
  )
}
