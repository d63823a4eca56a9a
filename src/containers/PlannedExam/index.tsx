import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button, DeleteButton } from '@/components/basics/Button'
import { OptionalDateField } from '@/components/form/DateField'
import { Form } from '@/components/form/Form'
import { Toggle } from '@/components/form/Toggle'
import { PinnedWarning } from '@/components/layout/FootBars'
import { TitleBar } from '@/components/layout/TitleBar'
import { Confirmation } from '@/components/overlays/Confirmation'
import { DeletePlannedPrompt } from '@/containers/Deletion'
import { Attempts } from '@/containers/shared/examFields/Attempts'
import { NameField, NotesField } from '@/containers/shared/examFields/CourseFields'
import { CreditsField } from '@/containers/shared/examFields/CreditsField'
import { withoutAttempts } from '@/domain/exams/attempt'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { leaveUnasked, useClosePage } from '@/hooks/useLeaveGuard'
import { usePlannedForm } from './usePlannedForm'

type Props = { original?: PlannedExam; onDone: (id: string) => void }

export function PlannedExamForm({ original, onDone }: Props) {
  const { t } = useTranslation()
  const { form, warning, question, finish, saveAndRestart } = usePlannedForm(original)
  const close = useClosePage()
  const { removedAttempts } = form.draft
  const [deleting, setDeleting] = useState(false)
  const saveAndLeave = () => finish((id) => leaveUnasked(() => onDone(id)))
  const warnings = warning && <PinnedWarning testID="duplicate-warning" text={warning} />

  const deleteButton = original && (
    <DeleteButton
      testID="delete-planned"
      label={t('planned.delete', { name: original.name })}
      onPress={() => setDeleting(true)}
    />
  )

  return (
    <>
      <TitleBar title={t('planned.formTitle')} action={deleteButton} />
      <Form {...form} save={finish} saveID="save-planned" onSave={saveAndLeave} warnings={warnings}>
        <NameField {...form.typed('name')} autoFocus={!original} />
        <CreditsField {...form.typed('credits')} />
        <OptionalDateField {...form.typed('date')} label={t('planned.date')} />
        <Toggle {...form.switched('graded')} label={t('planned.graded')} hint={t('planned.gradedHint')} />
        <Attempts
          attempts={withoutAttempts(original?.attempts ?? [], removedAttempts)}
          onRemove={(attempt) => form.set.removedAttempts([...removedAttempts, attempt])}
        />
        <NotesField {...form.typed('notes')} />
        {!original && (
          <Button
            testID="save-planned-and-add"
            look="tinted"
            label={t('form.saveAndAdd')}
            onPress={saveAndRestart}
          />
        )}
      </Form>

      {deleting && original && (
        <DeletePlannedPrompt exam={original} onClose={() => setDeleting(false)} onDone={close} />
      )}
      {question && (
        <Confirmation
          {...question}
          harmless
          title={t('planned.twice.title')}
          acceptLabel={t('planned.twice.action')}
        >
          <AppText>{warning}</AppText>
          <AppText>{t('planned.twice.text')}</AppText>
        </Confirmation>
      )}
    </>
  )
}
