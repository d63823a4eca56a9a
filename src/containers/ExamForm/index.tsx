import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/basics/Button'
import { IconButton } from '@/components/basics/IconButton'
import { FieldOutcome } from '@/components/form/FieldOutcome'
import { FormBody } from '@/components/form/FormBody'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { DeleteExamPrompt } from '@/containers/Deletion'
import { DraftSummary } from '@/containers/shared/examFields/DraftSummary'
import { ExamFields } from '@/containers/shared/examFields/ExamFields'
import { PinnedNote } from '@/containers/shared/examFields/PinnedNote'
import type { Exam } from '@/domain/exams/exam'
import { isDraftSwitchedOff } from '@/domain/exams/examDraft'
import { type Retake, retakeOf } from '@/domain/exams/retake'
import type { PlannedExam } from '@/domain/graduation/plan'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { useLargeText } from '@/theme'
import { DraftEffect } from './components/DraftEffect'
import { DuplicateWarning } from './components/DuplicateWarning'
import { PlannedSuggestions } from './components/PlannedSuggestions'
import { useExamForm } from './hooks/useExamForm'

type Props = {
  /** The exam to edit, as it was when the form opened. Absent for a new one. */
  original?: Exam
  /** The planned exam that a new one starts from. */
  passed?: PlannedExam
  /** Unsaved edits that `original` starts with. */
  retake?: Retake
  onSaved: (id: string) => void
  /** Opens a recorded exam in place of the new one. */
  onRetake: (id: string, retake: Retake, plannedId?: string) => void
  onBack: () => void
}

export function ExamForm({ original, passed, retake, onSaved, onRetake, onBack }: Props) {
  const { t } = useTranslation()
  const { form, id, finish, saveAndRestart, suggestions } = useExamForm(original, passed, retake)
  const { bypass, ...guard } = useLeaveGuard(form.dirty)
  const hasLargeText = useLargeText()
  const [deleting, setDeleting] = useState(false)
  const { draft, focus } = form
  const saveAndLeave = () => finish((savedId) => bypass(() => onSaved(savedId)))
  const openRetake = (recorded: Exam) =>
    bypass(() => onRetake(recorded.id, retakeOf(draft, form.initial, recorded), suggestions.replaced?.id))
  const showDetails = () => focus.scrollTo('date')

  const deleteButton = original && (
    <IconButton
      testID="delete-exam"
      label={t('deletion.deleteExam')}
      icon="trash-outline"
      color="error"
      preventDoubleTap
      onPress={() => setDeleting(true)}
    />
  )

  // With large text it scrolls with the fields: two pinned rows would leave them no room above the keyboard.
  const addAnotherButton = !original && (
    <Button
      look="tinted"
      label={t('form.saveAndAdd')}
      testID="save-and-add"
      onPress={saveAndRestart}
      style={surfaces.growing}
    />
  )

  return (
    <>
      <TitleBar
        title={t(original ? 'form.editTitle' : 'form.newTitle')}
        onBack={onBack}
        action={deleteButton}
      />
      <FormBody focus={focus}>
        <ExamFields
          form={form}
          autoFocus={!original && !passed}
          onSubmit={saveAndLeave}
          afterName={<PlannedSuggestions {...suggestions} name={draft.name} credits={draft.credits} />}
          afterResult={
            <FieldOutcome field="grade">
              <DraftEffect draft={draft} examId={id} passed={suggestions.replaced} />
            </FieldOutcome>
          }
        />
        {hasLargeText && addAnotherButton}
      </FormBody>
      {original && retake?.resultKind && form.dirty && (
        <PinnedNote
          testID="retake-note"
          text={t('form.replaces', { date: dayText(t, original.date), result: resultText(t, original) })}
        />
      )}
      <DuplicateWarning draft={draft} examId={id} onRetake={original ? undefined : openRetake} />
      <ActionBar>
        <DraftSummary
          date={draft.date}
          courseYear={draft.courseYear}
          examType={draft.examType}
          inAverage={!isDraftSwitchedOff(draft)}
          onPress={showDetails}
        />
        {!hasLargeText && addAnotherButton}
        <Button testID="save-exam" label={t('common.save')} onPress={saveAndLeave} style={styles.save} />
      </ActionBar>

      {deleting && original && (
        <DeleteExamPrompt
          exam={original}
          onClose={() => setDeleting(false)}
          onDeleted={() => bypass(onBack)}
        />
      )}
      <LeaveConfirmation {...guard} />
    </>
  )
}

const styles = StyleSheet.create({
  save: { flexGrow: 6 }
})
