import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type FlatList, StyleSheet, View } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { Toggle } from '@/components/form/Toggle'
import { surfaces } from '@/components/layout/Boxes'
import { ActionBar } from '@/components/layout/FootBars'
import { Inert } from '@/components/layout/Inert'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveGuard } from '@/components/overlays/LeaveGuard'
import type { RowEdit } from '@/domain/importing/answers'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { listState } from '@/domain/importing/apply/listState'
import { withEdit } from '@/domain/importing/apply/rowEdits'
import type { ImportMode } from '@/domain/importing/compare/choices'
import { leaveUnasked } from '@/hooks/useLeaveGuard'
import { useReturnToTab } from '@/hooks/useReturnToTab'
import { planCreditsText } from '@/languages/importText'
import { colors, space } from '@/theme'
import { useImport } from '../hooks/useImport'
import type { ListAnswers } from '../hooks/useListAnswers'
import { type PreviewRow, useRowGroups } from '../hooks/useRowGroups'
import { ImportEffect, LimitNotice, PrintedFigures } from './ImportEffect'
import { ListSummary } from './ListSummary'
import { PreviewRows } from './PreviewRows'
import { ReplacePrompt } from './ReplacePrompt'
import { RowEditor } from './RowEditor'

/** `isStale` is set while `list` has yet to follow the latest answer. */
type Props = ListAnswers & { list: ParsedList; isStale: boolean; fileName: string }

export function ListPreview({ fileName, isStale, choices, actions, ...asking }: Props) {
  const { list, answers, onAnswer } = asking
  const { t } = useTranslation()
  const returnToTab = useReturnToTab()
  const [editing, setEditing] = useState<PreviewRow>()
  const [askingToReplace, setAskingToReplace] = useState(false)
  const [isDrafting, setDrafting] = useState(false)
  const scroller = useRef<FlatList<PreviewRow>>(null)
  const state = listState(list, answers)
  const { degree, rows, foresee, run } = useImport(list, choices)
  const appended = foresee('append')
  const unchecked = list.toCheck.map(({ line }) => line).filter((line) => !choices.leftOut.has(line))
  const unanswered = [...unchecked, ...appended.unanswered]
  const grouped = useRowGroups(list, state, rows, appended.planQuestions)
  const isReady = state === 'ready' && !isStale && !isDrafting
  const hasExams = rows.some(({ line }) => !choices.leftOut.has(line))
  const canAppend =
    isReady && unanswered.length === 0 && !appended.limit && (hasExams || appended.newlyPlanned.length > 0)
  const canReplace = isReady && unchecked.length === 0 && hasExams
  const planHint = choices.addsToPlan
    ? planCreditsText(t, appended, degree.profile.requiredCredits)
    : t('import.addToPlanHint')

  async function runImport(mode: ImportMode) {
    const outcome = await run(mode)
    setAskingToReplace(false)
    const revealId = (outcome?.added.at(-1) ?? outcome?.updated[0])?.id
    if (outcome) leaveUnasked(() => returnToTab({ screen: 'Exams', params: { revealId } }))
  }

  function showUnanswered() {
    const lines = new Set(unanswered)
    const index = grouped.all.findIndex(({ line }) => lines.has(line))
    if (index >= 0) scroller.current?.scrollToIndex({ index })
  }

  function saveRow(row: PreviewRow, edited: RowEdit, isPassed: boolean) {
    actions.stopSkipping(row.line)
    onAnswer(withEdit(answers, row, edited))
    if ('check' in row || answers.checks?.get(row.line) === 'notPassed')
      actions.check([[row.line, isPassed ? 'passed' : 'notPassed']])
  }

  return (
    <>
      {/* The list stays under the editor, so that it keeps its scroll position. */}
      <Inert when={!!editing} style={surfaces.fill}>
        <TitleBar title={t('import.title')} />
        <PreviewRows
          ref={scroller}
          {...grouped}
          list={list}
          choices={choices}
          outcome={appended}
          actions={actions}
          onEdit={setEditing}
        >
          {fileName !== '' && <AppText font="rowTitle">{fileName}</AppText>}
          <ListSummary state={state} onDrafting={setDrafting} {...asking}>
            {state === 'ready' && rows.length > 0 && (
              <>
                <Caption>{t(unanswered.length > 0 ? 'import.effectSoFar' : 'import.effect')}</Caption>
                <ImportEffect testID="import-effect" before={degree} after={appended.exams} />
                <PrintedFigures list={list} leftOut={choices.leftOut} />
              </>
            )}
            <LimitNotice outcome={appended} />
            {state === 'ready' && (appended.plannableCount > 0 || choices.addsToPlan) && (
              <Toggle
                testID="import-plan"
                label={t('import.addToPlan', { count: appended.plannableCount })}
                hint={planHint}
                on={choices.addsToPlan}
                onChange={actions.setAddsToPlan}
              />
            )}
          </ListSummary>
        </PreviewRows>
        <ActionBar>
          {isReady && unanswered.length > 0 && (
            <Tappable
              testID="import-unanswered"
              onPress={showUnanswered}
              style={[surfaces.row, styles.unanswered]}
            >
              <AppText font="label" color="warning" style={surfaces.fill}>
                {t('import.unanswered', { count: unanswered.length })}
              </AppText>
              <Icon name="chevron-forward" color="warning" size={18} />
            </Tappable>
          )}
          {degree.exams.length > 0 && (
            <Button
              testID="import-replace"
              look="tinted"
              label={t('import.replace')}
              disabled={!canReplace}
              onPress={() => setAskingToReplace(true)}
            />
          )}
          <Button
            testID="import-append"
            label={t('import.append')}
            disabled={!canAppend}
            onPress={() => runImport('append')}
          />
        </ActionBar>
      </Inert>

      {editing && (
        <View style={styles.editor}>
          <RowEditor row={editing} list={list} onSave={saveRow} onClose={() => setEditing(undefined)} />
        </View>
      )}
      {askingToReplace && (
        <ReplacePrompt
          degree={degree}
          outcome={foresee('replace')}
          invalidCount={list.invalid.length}
          actions={actions}
          onAccept={() => runImport('replace')}
          onCancel={() => setAskingToReplace(false)}
        />
      )}
      <LeaveGuard when={!!(answers.edits ?? answers.checks) && !editing} />
    </>
  )
}

const styles = StyleSheet.create({
  // It fills a row of the action bar, and its target reaches into the bar's spacing.
  unanswered: { width: '100%', marginVertical: -space.small },
  editor: { ...StyleSheet.absoluteFill, backgroundColor: colors.card }
})
