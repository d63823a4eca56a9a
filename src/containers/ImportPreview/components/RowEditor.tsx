import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { FormBody } from '@/components/form/Form'
import { Toggle } from '@/components/form/Toggle'
import { Panel } from '@/components/layout/Boxes'
import { ActionBar } from '@/components/layout/FootBars'
import { TitleBar } from '@/components/layout/TitleBar'
import { DiscardPrompt } from '@/components/overlays/LeaveGuard'
import { NameField } from '@/containers/shared/examFields/CourseFields'
import { CreditsField } from '@/containers/shared/examFields/CreditsField'
import { ExamFields } from '@/containers/shared/examFields/ExamFields'
import type { RowEdit } from '@/domain/importing/answers'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { useBackSwipeLock } from '@/hooks/useLeaveGuard'
import { rawText, reasonText } from '@/languages/importText'
import { useRowDraft } from '../hooks/useRowDraft'
import type { PreviewRow } from '../hooks/useRowGroups'

type Props = {
  row: PreviewRow
  list: ParsedList
  onSave: (row: PreviewRow, edited: RowEdit, isPassed: boolean) => void
  onClose: () => void
}

/** Edits one row in the exam form's fields. Nothing is written until the list is imported. */
export function RowEditor({ row, list, onSave, onClose }: Props) {
  const { t } = useTranslation()
  const isInvalid = 'errors' in row
  const { form, mayBeNotPassed, isPassed, setPassed, submit } = useRowDraft(row)
  const [isAsking, setAsking] = useState(false)

  // Back closes the editor, and leaves the preview open.
  usePreventRemove(true, () => (form.dirty ? setAsking(true) : onClose()))
  useBackSwipeLock(true)

  const showErrors = useEffectEvent(() => {
    if (isInvalid) void form.submit(async () => undefined)
  })
  useEffect(() => showErrors(), [])

  const finish = () =>
    submit((edited) => {
      Keyboard.dismiss()
      if (edited || 'check' in row) onSave(row, edited ?? {}, isPassed)
      onClose()
    })

  return (
    <>
      <TitleBar title={t('import.editTitle', { line: row.line })} />
      <FormBody focus={form.focus}>
        <Panel testID="import-edit-source" tone={isInvalid ? 'errorPanel' : 'page'}>
          <Caption>{rawText(row.raw)}</Caption>
          {isInvalid && <Caption color="error">{reasonText(t, row, list)}</Caption>}
        </Panel>
        {mayBeNotPassed && (
          <Toggle
            testID="import-passed"
            label={t('import.passed')}
            hint={isPassed ? undefined : t('import.passedHint')}
            on={isPassed}
            onChange={setPassed}
          />
        )}
        {isPassed ? (
          <ExamFields form={form} onSubmit={finish} />
        ) : (
          <>
            <NameField {...form.typed('name')} />
            <CreditsField {...form.typed('credits')} />
          </>
        )}
      </FormBody>
      <ActionBar>
        <Button testID="save-exam" label={t('import.editDone')} onPress={finish} />
      </ActionBar>
      {isAsking && <DiscardPrompt onAccept={onClose} onCancel={() => setAsking(false)} />}
    </>
  )
}
