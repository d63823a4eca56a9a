import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/basics/Button'
import { DeleteButton } from '@/components/basics/DeleteButton'
import { PinnedNote } from '@/components/feedback/PinnedNote'
import { FieldOutcome } from '@/components/form/FieldOutcome'
import { FormBody } from '@/components/form/FormBody'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { DeleteExamPrompt } from '@/containers/Deletion'
import { DraftSummary } from '@/containers/shared/examFields/DraftSummary'
import { ExamFields } from '@/containers/shared/examFields/ExamFields'
import type { Exam, ExamDetails } from '@/domain/exams/exam'
import { canBeRefused, isDraftSwitchedOff } from '@/domain/exams/examDraft'
import { type Retake, retakeOf } from '@/domain/exams/retake'
import type { PlannedExam } from '@/domain/graduation/plan'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { space, useLargeText } from '@/theme'
import { DraftEffect } from './components/DraftEffect'
import { DuplicateWarning } from './components/DuplicateWarning'
import { MoveBackPrompt } from './components/MoveBackPrompt'
import { PlannedSuggestions } from './components/PlannedSuggestions'
import { RefusePrompt } from './components/RefusePrompt'
import { useExamForm } from './hooks/useExamForm'

type Props = {
  /** The exam to edit, as it was when the form opened. Absent for a new one. */
  original?: Exam
  /** The planned exam that a new one starts from. */
  passed?: PlannedExam
  /** Unsaved edits that `original` starts with. */
  retake?: Retake
  onSaved: (id: string) => void
  /** The exam is among those to take, after refusing its grade or moving it back. */
  onPlanned: (plannedId: string) => void
  /** Opens a recorded exam in place of the new one. */
  onRetake: (id: string, retake: Retake, plannedId?: string) => void
  onBack: () => void
}

export function ExamForm({ original, passed, retake, onSaved, onPlanned, onRetake, onBack }: Props) {
  const { t } = useTranslation()
  const { form, id, finish, saveAndRestart, suggestions } = useExamForm(original, passed, retake)
  const { bypass, ...guard } = useLeaveGuard(form.dirty)
  const hasLargeText = useLargeText()
  const [asking, setAsking] = useState<'delete' | 'moveBack'>()
  const [refused, setRefused] = useState<ExamDetails>()
  const { draft, focus } = form
  const saveAndLeave = () => finish((savedId) => bypass(() => onSaved(savedId)))
  const openRetake = (recorded: Exam) =>
    bypass(() => onRetake(recorded.id, retakeOf(draft, form.initial, recorded), suggestions.replaced?.id))
  const leavePlanned = (plannedId: string) => bypass(() => onPlanned(plannedId))
  const endAsking = () => setAsking(undefined)
  const showDetails = () => focus.scrollTo('date')

  const deleteButton = original && (
    <DeleteButton testID="delete-exam" label={t('deletion.deleteExam')} onPress={() => setAsking('delete')} />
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
              <DraftEffect draft={draft} examId={id} original={original} passed={suggestions.replaced} />
              {!original && canBeRefused(draft) && (
                <Button
                  testID="refuse-grade"
                  look="bare"
                  label={t('sitting.refuse')}
                  onPress={() => form.submit(async (details) => setRefused(details))}
                  style={styles.refuse}
                />
              )}
            </FieldOutcome>
          }
        />
        {hasLargeText && addAnotherButton}
        {original && (
          <Button
            testID="move-back"
            look="bare"
            label={t('planned.moveBack')}
            onPress={() => setAsking('moveBack')}
          />
        )}
      </FormBody>
      {original && retake?.resultKind && form.dirty && (
        <PinnedNote
          testID="retake-note"
          text={t('form.replaces', { date: dayText(t, original.date), result: resultText(t, original) })}
        />
      )}
      <DuplicateWarning
        draft={draft}
        examId={id}
        onRetake={original || passed?.modules?.length ? undefined : openRetake}
      />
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

      {asking === 'delete' && original && (
        <DeleteExamPrompt exam={original} onClose={endAsking} onDeleted={() => bypass(onBack)} />
      )}
      {asking === 'moveBack' && original && (
        <MoveBackPrompt exam={original} edited={form.dirty} onMoved={leavePlanned} onClose={endAsking} />
      )}
      {refused && (
        <RefusePrompt
          details={refused}
          planned={suggestions.replaced}
          onRefused={leavePlanned}
          onClose={() => setRefused(undefined)}
        />
      )}
      <LeaveConfirmation {...guard} />
    </>
  )
}

const styles = StyleSheet.create({
  save: { flexGrow: 6 },
  // Its target reaches into the form's spacing.
  refuse: { alignSelf: 'flex-end', marginBottom: -space.medium }
})
