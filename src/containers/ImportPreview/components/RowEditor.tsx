import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { Keyboard } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { FormBody } from '@/components/form/FormBody'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import type { InvalidRow, ValidRow } from '@/domain/importing/apply/examRow'
import { draftOfRow } from '@/domain/importing/apply/mending'
import type { Separator } from '@/domain/importing/read/splitRows'
import type { ExamDetails } from '@/domain/exam'
import { useTranslation } from '@/hooks/useTranslation'
import { rawText, reasonText } from '@/languages/importText'
import { DraftSummary } from '../../ExamForm/components/DraftSummary'
import { ExamFields } from '../../ExamForm/components/ExamFields'
import { useExamDraft } from '../../ExamForm/hooks/useExamDraft'
import { Panel } from './Panel'

type Props = {
  row: ValidRow | InvalidRow
  separator: Separator
  onMend: (exam: ExamDetails) => void
  onClose: () => void
}

/** One row in the exam form's fields. Nothing is written until the list is imported. */
export function RowEditor({ row, separator, onMend, onClose }: Props) {
  const { t } = useTranslation()
  const isInvalid = 'errors' in row
  const [initial] = useState(() => draftOfRow(row))
  const form = useExamDraft(initial)
  const [isAsking, setAsking] = useState(false)
  const { date, courseYear, examType, inAverage } = form.draft

  const goBack = () => (form.dirty ? setAsking(true) : onClose())
  // The system's Back closes the editor, and leaves the preview open.
  usePreventRemove(true, goBack)

  const showErrors = useEffectEvent(() => void form.submit(async () => undefined))
  useEffect(() => showErrors(), [])

  const finish = () =>
    form.submit(async (exam) => {
      Keyboard.dismiss()
      if (isInvalid || form.dirty) onMend(exam)
      onClose()
    })

  return (
    <>
      <TitleBar title={t('import.mendTitle', { line: row.line })} onBack={goBack} />
      <FormBody focus={form.focus}>
        <Panel testID="import-mend-source" tone={isInvalid ? 'errorPanel' : 'page'}>
          <AppText font="meta" color="textSecondary">
            {rawText(row.raw)}
          </AppText>
          {isInvalid && (
            <AppText font="meta" color="error">
              {reasonText(row, separator)}
            </AppText>
          )}
        </Panel>
        <ExamFields form={form} onSubmit={finish} />
      </FormBody>
      <ActionBar>
        <DraftSummary
          {...{ date, courseYear, examType, inAverage }}
          onPress={() => form.focus.scrollTo('date')}
        />
        <Button
          testID="save-exam"
          label={t('import.mendDone')}
          preventDoubleTap
          onPress={finish}
          style={surfaces.growing}
        />
      </ActionBar>
      <LeaveConfirmation asking={isAsking} leave={onClose} stay={() => setAsking(false)} />
    </>
  )
}
