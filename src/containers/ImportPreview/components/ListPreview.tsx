import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type FlatList, StyleSheet, View } from 'react-native'
import { Toggle } from '@/components/form/Toggle'
import { Inert } from '@/components/layout/Inert'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import type { Mend } from '@/domain/importing/answers'
import { listState } from '@/domain/importing/apply/listState'
import { withMend } from '@/domain/importing/apply/mending'
import type { ImportMode, RowChoices } from '@/domain/importing/compare/choices'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { colors } from '@/theme'
import type { AnswerProps } from '../answerProps'
import { useImport } from '../hooks/useImport'
import type { RowActions } from '../hooks/useListAnswers'
import { useRowGroups } from '../hooks/useRowGroups'
import type { PreviewRow } from '../rowGroups'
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

export function ListPreview({
  fileName,
  list,
  isStale,
  answers,
  onAnswer,
  choices,
  actions,
  onImported,
  onBack
}: Props) {
  const { t } = useTranslation()
  const [editing, setEditing] = useState<PreviewRow>()
  const [askingToReplace, setAskingToReplace] = useState(false)
  const [isDrafting, setDrafting] = useState(false)
  const scroller = useRef<FlatList<PreviewRow>>(null)
  const state = listState(list, answers)
  const { recorded, plan, rows, foresee, run } = useImport(list, choices)
  const appended = foresee('append')
  const { groups, all } = useRowGroups(list, state, rows, appended.planQuestions)
  const guard = useLeaveGuard(!!answers.mends && !editing)

  async function runImport(mode: ImportMode) {
    const outcome = await run(mode)
    setAskingToReplace(false)
    if (outcome) guard.bypass(() => onImported((outcome.added.at(-1) ?? outcome.updated[0])?.id))
  }

  function showUnanswered() {
    const lines = new Set(appended.unanswered)
    const index = all.findIndex(({ line }) => lines.has(line))
    if (index >= 0) scroller.current?.scrollToIndex({ index })
  }

  function mend(row: PreviewRow, edited: Mend) {
    actions.stopSkipping(row.line)
    onAnswer(withMend(answers, row, edited))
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
          <ListSummary
            fileName={fileName}
            state={state}
            list={list}
            answers={answers}
            onAnswer={onAnswer}
            onDrafting={setDrafting}
          >
            {state === 'ready' && rows.length > 0 && (
              <>
                <ImportEffect
                  testID="import-effect"
                  title={t(appended.unanswered.length > 0 ? 'import.effectSoFar' : 'import.effect')}
                  before={recorded}
                  after={appended.exams}
                  plan={plan}
                />
                <PrintedFigures list={list} />
              </>
            )}
            <LimitNotice outcome={appended} />
            {state === 'ready' && (appended.plannableCount > 0 || choices.addsToPlan) && (
              <Toggle
                testID="import-plan"
                label={t('import.addToPlan', { count: appended.plannableCount })}
                hint={t('import.addToPlanHint')}
                on={choices.addsToPlan}
                onChange={actions.setAddsToPlan}
              />
            )}
          </ListSummary>
        </PreviewRows>
        <ImportActions
          isReady={state === 'ready' && !isStale && !isDrafting}
          hasExams={rows.some(({ line }) => !choices.leftOut.has(line))}
          appended={appended}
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
            onMend={(edited) => mend(editing, edited)}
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
