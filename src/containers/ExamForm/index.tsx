import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/basics/Button'
import { DeleteButton } from '@/components/basics/DeleteButton'
import { PinnedNote } from '@/components/feedback/PinnedNote'
import { FieldOutcome } from '@/components/form/FieldOutcome'
import { FormBody } from '@/components/form/FormBody'
import { Toggle } from '@/components/form/Toggle'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { DeleteExamPrompt } from '@/containers/Deletion'
import { ExamFields } from '@/containers/shared/examFields/ExamFields'
import type { CalendarDay } from '@/domain/calendarDay'
import { isAfterFinish } from '@/domain/degrees/finish'
import { canBeRefused, type ExamDraft } from '@/domain/exams/examDraft'
import { creditsShort, fieldsOf, historyOf, type LinkTarget, suggestionsOf } from '@/domain/saving/examEntry'
import { currentLink } from '@/domain/saving/link'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { dayText } from '@/languages/dates'
import { useLargeText } from '@/theme'
import { DegreeSheet } from './components/DegreeSheet'
import { DraftEffect } from './components/DraftEffect'
import { DuplicateWarning } from './components/DuplicateWarning'
import { History } from './components/History'
import { LinkLine } from './components/LinkLine'
import { LinkSheet } from './components/LinkSheet'
import { ModuleChoice } from './components/ModuleChoice'
import { MoveBackPrompt } from './components/MoveBackPrompt'
import { RefusePrompt } from './components/RefusePrompt'
import type { Entered } from './hooks/useEntryForm'
import { type ExamFormStart, useExamForm } from './hooks/useExamForm'

type Props = ExamFormStart & {
  /** It is given the id of the exam in either list, after saving it, refusing its grade or moving it back. */
  onDone: (id: string) => void
  /** The student has opened another degree, in which to go on with this draft. */
  onCarry: (draft: ExamDraft) => void
  onBack: () => void
}

export function ExamForm({ original, passed, carried, onDone, onCarry, onBack }: Props) {
  const { t } = useTranslation()
  const { form, id, degree, preview, isUndecided, questions, finish, saveAndRestart, refuse } = useExamForm({
    original,
    passed,
    carried
  })
  const { bypass, ...guard } = useLeaveGuard(form.dirty)
  const hasLargeText = useLargeText()
  const { finished } = degree.plan
  const [asking, setAsking] = useState<'delete' | 'moveBack' | 'link'>()
  const [refused, setRefused] = useState<Entered>()
  const { draft, focus } = form
  const { target } = draft.linking
  const { question } = questions
  const leave = (examId: string) => bypass(() => onDone(examId))
  const saveAndLeave = () => finish(leave)
  const askLink = () => setAsking('link')
  const endAsking = () => setAsking(undefined)
  const isLinkBroken = !currentLink(form.context, target)
  const history = historyOf(draft, original)
  const askToRefuse = () => form.submit(async (entered) => setRefused(entered))
  const lateWarning =
    finished &&
    isAfterFinish(finished, draft.date) &&
    t('form.degree.late', { date: dayText(t, finished.date) })

  function changeLink(chosen: LinkTarget) {
    form.chooseLink(chosen)
    endAsking()
  }

  async function refuseAndLeave(entered: Entered, next: CalendarDay | null) {
    const refusedId = await refuse(entered, next)
    setRefused(undefined)
    if (refusedId) leave(refusedId)
  }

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
          afterName={<LinkLine form={form} onChange={askLink} />}
          hasSuggestions={suggestionsOf(draft, form.context).length > 0}
          afterCredits={
            <ModuleChoice
              count={creditsShort(draft, original)}
              ends={draft.endsPlanned}
              onChange={form.set.endsPlanned}
            />
          }
          afterResult={
            <>
              {draft.resultKind === 'riconosciuto' && degree.plan.ungradedTotal !== null && (
                <Toggle
                  testID="field-replacesUngraded"
                  label={t('form.replacesUngraded')}
                  hint={t('form.replacesUngradedHint')}
                  on={draft.replacesUngraded}
                  onChange={form.set.replacesUngraded}
                />
              )}
              {!isLinkBroken && (
                <FieldOutcome field="grade">
                  <DraftEffect
                    degree={degree}
                    preview={preview}
                    onChooseLink={isUndecided ? askLink : undefined}
                    onRefuse={!original && canBeRefused(draft) ? askToRefuse : undefined}
                  />
                </FieldOutcome>
              )}
            </>
          }
          history={
            history && (
              <History
                {...history}
                onRemove={(attempt) => form.set.removedAttempts([...draft.removedAttempts, attempt])}
              />
            )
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
      {lateWarning && <PinnedNote testID="after-graduation" warns text={lateWarning} />}
      {!isLinkBroken && (
        <DuplicateWarning name={draft.name} date={draft.date} examId={target.replaced?.id ?? id} />
      )}
      <ActionBar>
        {!hasLargeText && addAnotherButton}
        <Button testID="save-exam" label={t('common.save')} onPress={saveAndLeave} style={styles.save} />
      </ActionBar>

      {asking === 'delete' && original && (
        <DeleteExamPrompt exam={original} onClose={endAsking} onDeleted={() => bypass(onBack)} />
      )}
      {asking === 'moveBack' && original && (
        <MoveBackPrompt exam={original} edited={form.dirty} onMoved={leave} onClose={endAsking} />
      )}
      {asking === 'link' && <LinkSheet form={form} onChoose={changeLink} onClose={endAsking} />}
      {question && question !== 'degree' && (
        <LinkSheet
          form={form}
          question={question}
          onChoose={questions.answerLink}
          onClose={questions.cancel}
        />
      )}
      {question === 'degree' && lateWarning && (
        <DegreeSheet
          warning={lateWarning}
          onOpened={() => onCarry(fieldsOf(draft))}
          onKeep={questions.keepDegree}
          onClose={questions.cancel}
        />
      )}
      {refused && (
        <RefusePrompt
          degree={degree}
          entered={refused}
          onRefuse={(next) => refuseAndLeave(refused, next)}
          onClose={() => setRefused(undefined)}
        />
      )}
      <LeaveConfirmation {...guard} save={finish} />
    </>
  )
}

const styles = StyleSheet.create({
  save: { flexGrow: 6 }
})
