import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { FormBody } from '@/components/form/FormBody'
import { InputField } from '@/components/form/InputField'
import { Toggle } from '@/components/form/Toggle'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { CreditsField } from '@/containers/shared/examFields/CreditsField'
import { ExamFields } from '@/containers/shared/examFields/ExamFields'
import type { RowEdit } from '@/domain/importing/answers'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { EditableRow } from '@/domain/importing/apply/rowEdits'
import { useBackSwipeLock } from '@/hooks/useBackSwipeLock'
import { rawText, reasonText } from '@/languages/importText'
import { useRowDraft } from '../hooks/useRowDraft'
import { Panel } from './Panel'

type Props = {
  row: EditableRow
  list: ParsedList
  onSave: (edited: RowEdit, isPassed: boolean) => void
  onClose: () => void
}

/** One row in the exam form's fields. Nothing is written until the list is imported. */
export function RowEditor({ row, list, onSave, onClose }: Props) {
  const { t } = useTranslation()
  const isInvalid = 'errors' in row
  const { form, mayBeNotPassed, isPassed, setPassed, submit } = useRowDraft(row)
  const [isAsking, setAsking] = useState(false)

  const goBack = () => (form.dirty ? setAsking(true) : onClose())
  // The system's Back closes the editor, and leaves the preview open.
  usePreventRemove(true, goBack)
  useBackSwipeLock(true)

  const showErrors = useEffectEvent(() => {
    if (isInvalid) void form.submit(async () => undefined)
  })
  useEffect(() => showErrors(), [])

  const finish = () =>
    submit((edited) => {
      Keyboard.dismiss()
      if (edited || 'check' in row) onSave(edited ?? {}, isPassed)
      onClose()
    })

  return (
    <>
      <TitleBar title={t('import.editTitle', { line: row.line })} onBack={goBack} />
      <FormBody focus={form.focus}>
        <Panel testID="import-edit-source" tone={isInvalid ? 'errorPanel' : 'page'}>
          <AppText font="meta" color="textSecondary">
            {rawText(row.raw)}
          </AppText>
          {isInvalid && (
            <AppText font="meta" color="error">
              {reasonText(t, row, list)}
            </AppText>
          )}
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
            <InputField
              {...form.typed('name')}
              label={t('form.name')}
              autoCapitalize="sentences"
              next="credits"
            />
            <CreditsField
              {...form.typed('credits')}
              onChoose={(credits) => form.set.credits(String(credits))}
            />
          </>
        )}
      </FormBody>
      <ActionBar>
        <Button testID="save-exam" label={t('import.editDone')} onPress={finish} style={surfaces.growing} />
      </ActionBar>
      <LeaveConfirmation asking={isAsking} leave={onClose} stay={() => setAsking(false)} />
    </>
  )
}
