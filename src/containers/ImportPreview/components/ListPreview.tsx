import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type FlatList, StyleSheet, View } from 'react-native'
import { Toggle } from '@/components/form/Toggle'
import { Inert } from '@/components/layout/Inert'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import type { RowEdit } from '@/domain/importing/answers'
import { listState } from '@/domain/importing/apply/listState'
import { withEdit } from '@/domain/importing/apply/rowEdits'
import type { ImportMode, RowChoices } from '@/domain/importing/compare/choices'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { planCreditsText } from '@/languages/importText'
import { colors } from '@/theme'
import type { AnswerProps } from '../answerProps'
import { useImport } from '../hooks/useImport'
import type { RowActions } from '../hooks/useListAnswers'
import { type PreviewRow, useRowGroups } from '../hooks/useRowGroups'
import { ImportActions } from './ImportActions'
import { ImportEffect, LimitNotice } from './ImportEffect'
import { ListSummary } from './ListSummary'
import { PreviewRows } from './PreviewRows'
import { PrintedFigures } from './PrintedFigures'
import { ReplacePrompt } from './ReplacePrompt'
import { RowEditor } from './RowEditor'

type Props = AnswerProps & {
  fileName?: string
  /** Whether `list` has yet to follow the latest answer. */
  isStale: boolean
  choices: RowChoices
  actions: RowActions
  onImported: (examId?: string) => void
  onBack: () => void
}

export function ListPreview({ fileName, isStale, choices, actions, onImported, onBack, ...asking }: Props) {
  const { list, answers, onAnswer } = asking
  const { t } = useTranslation()
  const [editing, setEditing] = useState<PreviewRow>()
  const [askingToReplace, setAskingToReplace] = useState(false)
  const [isDrafting, setDrafting] = useState(false)
  const scroller = useRef<FlatList<PreviewRow>>(null)
  const state = listState(list, answers)
  const { recorded, plan, requiredCredits, rows, foresee, run } = useImport(list, choices)
  const appended = foresee('append')
  const unchecked = list.toCheck.map(({ line }) => line).filter((line) => !choices.leftOut.has(line))
  const unanswered = [...unchecked, ...appended.unanswered]
  const { groups, all } = useRowGroups(list, state, rows, appended.planQuestions)
  const isReady = state === 'ready' && !isStale && !isDrafting
  const hasExams = rows.some(({ line }) => !choices.leftOut.has(line))
  const addsPlanned = appended.newlyPlanned.length > 0
  const guard = useLeaveGuard(!!(answers.edits ?? answers.checks) && !editing)

  async function runImport(mode: ImportMode) {
    const outcome = await run(mode)
    setAskingToReplace(false)
    if (outcome) guard.bypass(() => onImported((outcome.added.at(-1) ?? outcome.updated[0])?.id))
  }

  function showUnanswered() {
    const lines = new Set(unanswered)
    const index = all.findIndex(({ line }) => lines.has(line))
    if (index >= 0) scroller.current?.scrollToIndex({ index })
  }

  function saveRow(row: PreviewRow, edited: RowEdit, isPassed: boolean) {
    actions.stopSkipping(row.line)
    onAnswer(withEdit(answers, row, edited))
    if ('check' in row || answers.checks?.get(row.line) === 'notPassed')
      actions.check([[row.line, isPassed ? 'passed' : 'notPassed']])
  }

  return (
    <View style={surfaces.fill}>
      {/* The list stays under the editor, so that it keeps its place. */}
      <Inert when={!!editing} style={surfaces.fill}>
        <TitleBar title={t('import.title')} onBack={onBack} />
        <PreviewRows
          ref={scroller}
          list={list}
          groups={groups}
          all={all}
          choices={choices}
          outcome={appended}
          actions={actions}
          onEdit={setEditing}
        >
          <ListSummary fileName={fileName} state={state} onDrafting={setDrafting} {...asking}>
            {state === 'ready' && rows.length > 0 && (
              <>
                <ImportEffect
                  testID="import-effect"
                  title={t(unanswered.length > 0 ? 'import.effectSoFar' : 'import.effect')}
                  before={recorded}
                  after={appended.exams}
                  plan={plan}
                />
                <PrintedFigures list={list} leftOut={choices.leftOut} />
              </>
            )}
            <LimitNotice outcome={appended} />
            {state === 'ready' && (appended.plannableCount > 0 || choices.addsToPlan) && (
              <Toggle
                testID="import-plan"
                label={t('import.addToPlan', { count: appended.plannableCount })}
                hint={
                  choices.addsToPlan
                    ? planCreditsText(t, appended, requiredCredits)
                    : t('import.addToPlanHint')
                }
                on={choices.addsToPlan}
                onChange={actions.setAddsToPlan}
              />
            )}
          </ListSummary>
        </PreviewRows>
        <ImportActions
          canAppend={isReady && unanswered.length === 0 && !appended.limit && (hasExams || addsPlanned)}
          canReplace={isReady && unchecked.length === 0 && hasExams}
          unansweredCount={isReady ? unanswered.length : 0}
          onShowUnanswered={showUnanswered}
          onAppend={() => runImport('append')}
          onReplace={recorded.length > 0 ? () => setAskingToReplace(true) : undefined}
        />
      </Inert>

      {editing && (
        <View style={[StyleSheet.absoluteFill, styles.editor]}>
          <RowEditor
            row={editing}
            list={list}
            onSave={(edited, isPassed) => saveRow(editing, edited, isPassed)}
            onClose={() => setEditing(undefined)}
          />
        </View>
      )}
      {askingToReplace && (
        <ReplacePrompt
          recorded={recorded}
          plan={plan}
          outcome={foresee('replace')}
          invalidCount={list.invalid.length}
          actions={actions}
          onAccept={() => runImport('replace')}
          onCancel={() => setAskingToReplace(false)}
        />
      )}
      <LeaveConfirmation {...guard} />
    </View>
  )
}

const styles = StyleSheet.create({
  editor: { backgroundColor: colors.card }
})
