import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { ActionBar } from '@/components/layout/ActionBar'
import { Inert } from '@/components/layout/Inert'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { isOpen } from '@/domain/importing/answers'
import type { InvalidRow, ValidRow } from '@/domain/importing/apply/examRow'
import type { ImportMode } from '@/domain/importing/compare/choices'
import { withMend } from '@/domain/importing/apply/mending'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useTranslation } from '@/hooks/useTranslation'
import { colors } from '@/theme'
import { useImport } from '../hooks/useImport'
import { useRowChoices } from '../hooks/useRowChoices'
import type { AnswerProps } from '../answerProps'
import { ImportEffect, LimitNotice } from './ImportEffect'
import { ListSummary } from './ListSummary'
import { PreviewRows } from './PreviewRows'
import { ReplacePrompt } from './ReplacePrompt'
import { RowEditor } from './RowEditor'

type Props = AnswerProps & {
  name: string
  /** Whether `list` has yet to follow the latest answer. */
  isStale: boolean
  onImported: (examId?: string) => void
  onBack: () => void
}

export function ListPreview({ name, isStale, answers, onAnswer, onImported, onBack, list }: Props) {
  const { t } = useTranslation()
  const [editing, setEditing] = useState<ValidRow | InvalidRow>()
  const [askingToReplace, setAskingToReplace] = useState(false)
  const { choices, actions } = useRowChoices()
  const { recorded, plan, rows, foresee, run } = useImport(list, choices)
  const appended = useMemo(() => foresee('append'), [foresee])
  const guard = useLeaveGuard(!!answers.mends && !editing)

  const isAsking = list.questions.some((question) => isOpen(question, answers))
  const isReady = !isStale && !isAsking && list.unfilled.length === 0
  const hasExams = rows.some(({ line }) => !choices.leftOut.has(line))

  async function runImport(mode: ImportMode) {
    const outcome = await run(mode)
    setAskingToReplace(false)
    if (outcome) guard.bypass(() => onImported((outcome.added.at(-1) ?? outcome.updated[0])?.id))
  }

  return (
    <View style={surfaces.fill}>
      {/* The list stays under the editor, so that it keeps its place. */}
      <Inert when={!!editing} style={surfaces.fill}>
        <TitleBar title={t('import.title')} onBack={onBack} />
        <PreviewRows
          list={list}
          rows={rows}
          choices={choices}
          outcome={appended}
          actions={actions}
          onEdit={setEditing}
        >
          <ListSummary name={name} list={list} answers={answers} onAnswer={onAnswer} isSettled={isReady}>
            {rows.length > 0 && !isAsking && (
              <ImportEffect
                testID="import-effect"
                title={t('import.effect')}
                before={recorded}
                after={appended.exams}
                plan={plan}
              />
            )}
            <LimitNotice outcome={appended} />
          </ListSummary>
        </PreviewRows>
        <ActionBar>
          <Button
            testID="import-replace"
            look="tinted"
            label={t('import.replace')}
            disabled={!isReady || !hasExams}
            preventDoubleTap
            onPress={() => setAskingToReplace(true)}
            style={surfaces.growing}
          />
          <Button
            testID="import-append"
            label={t('import.append')}
            disabled={
              !isReady ||
              appended.unanswered.length > 0 ||
              !!appended.limit ||
              (!hasExams && appended.newlyPlanned.length === 0)
            }
            preventDoubleTap
            onPress={() => runImport('append')}
            style={surfaces.growing}
          />
        </ActionBar>
      </Inert>

      {editing && (
        <View style={[StyleSheet.absoluteFill, styles.editor]}>
          <RowEditor
            row={editing}
            separator={list.separator}
            onMend={(exam) => onAnswer(withMend(answers, editing, exam))}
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
