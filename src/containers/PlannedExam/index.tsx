import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { DeleteButton } from '@/components/basics/DeleteButton'
import { PinnedNote } from '@/components/feedback/PinnedNote'
import { FormBody } from '@/components/form/FormBody'
import { InputField } from '@/components/form/InputField'
import { OptionalDateField } from '@/components/form/OptionalDateField'
import { Toggle } from '@/components/form/Toggle'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { Confirmation } from '@/components/overlays/Confirmation'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { DeletePlannedPrompt } from '@/containers/Deletion'
import { Attempts } from '@/containers/shared/examFields/Attempts'
import { CreditsField } from '@/containers/shared/examFields/CreditsField'
import { NotesField } from '@/containers/shared/examFields/NotesField'
import { withoutAttempts } from '@/domain/exams/attempt'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { usePlannedForm } from './usePlannedForm'

type Props = {
  /** This is the exam to edit, as it was when the form opened. It is absent for a new one. */
  original?: PlannedExam
  onSaved: (id: string) => void
  onBack: () => void
}

export function PlannedExamForm({ original, onSaved, onBack }: Props) {
  const { t } = useTranslation()
  const { form, warning, question, finish, saveAndRestart } = usePlannedForm(original)
  const guard = useLeaveGuard(form.dirty)
  const { graded, removedAttempts } = form.draft
  const [deleting, setDeleting] = useState(false)

  const deleteButton = original && (
    <DeleteButton
      testID="delete-planned"
      label={t('planned.delete', { name: original.name })}
      onPress={() => setDeleting(true)}
    />
  )

  return (
    <>
      <TitleBar title={t('planned.formTitle')} onBack={onBack} action={deleteButton} />
      <FormBody focus={form.focus}>
        <InputField
          {...form.typed('name')}
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoFocus={!original}
          autoCapitalize="sentences"
          next="credits"
        />
        <CreditsField
          {...form.typed('credits')}
          onChoose={(credits) => form.change({ credits: String(credits) })}
        />
        <OptionalDateField {...form.typed('date')} label={t('planned.date')} />
        <Toggle
          testID="field-graded"
          label={t('planned.graded')}
          hint={t('planned.gradedHint')}
          on={graded}
          onChange={form.set.graded}
        />
        <Attempts
          attempts={withoutAttempts(original?.attempts ?? [], removedAttempts)}
          onRemove={(attempt) => form.set.removedAttempts([...removedAttempts, attempt])}
        />
        <NotesField {...form.typed('notes')} />
        {!original && (
          <Button
            look="tinted"
            label={t('form.saveAndAdd')}
            testID="save-planned-and-add"
            onPress={saveAndRestart}
          />
        )}
      </FormBody>
      {warning && <PinnedNote testID="duplicate-warning" warns text={warning} />}
      <ActionBar>
        <Button
          testID="save-planned"
          label={t('common.save')}
          onPress={() => finish((id) => guard.bypass(() => onSaved(id)))}
          style={surfaces.growing}
        />
      </ActionBar>
      {deleting && original && (
        <DeletePlannedPrompt
          exam={original}
          onClose={() => setDeleting(false)}
          onDeleted={() => guard.bypass(onBack)}
        />
      )}
      {question && (
        <Confirmation
          harmless
          title={t('planned.twice.title')}
          acceptLabel={t('planned.twice.action')}
          {...question}
        >
          <AppText>{warning}</AppText>
          <AppText>{t('planned.twice.text')}</AppText>
        </Confirmation>
      )}
      <LeaveConfirmation {...guard} save={finish} />
    </>
  )
}
