import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, DeleteButton } from '@/components/basics/Button'
import { Form } from '@/components/form/Form'
import { PinnedWarning } from '@/components/layout/FootBars'
import { TitleBar } from '@/components/layout/TitleBar'
import { DeleteExamPrompt } from '@/containers/Deletion'
import { ExamFields } from '@/containers/shared/examFields/ExamFields'
import type { CalendarDay } from '@/domain/calendarDay'
import { isAfterFinish } from '@/domain/degrees/finish'
import { canBeRefused } from '@/domain/exams/examDraft'
import { hasDuplicate } from '@/domain/exams/examMatching'
import { fieldsOf, historyOf, type LinkTarget, suggestionsOf } from '@/domain/saving/examEntry'
import { currentLink } from '@/domain/saving/link'
import { leaveUnasked, useClosePage } from '@/hooks/useLeaveGuard'
import { dayText } from '@/languages/dates'
import { useLargeText } from '@/theme'
import { DegreeSheet } from './components/DegreeSheet'
import { DraftEffect } from './components/DraftEffect'
import { LinkLine } from './components/LinkLine'
import { LinkSheet } from './components/LinkSheet'
import { ModuleChoice } from './components/ModuleChoice'
import { MoveBackPrompt } from './components/MoveBackPrompt'
import { RefusePrompt } from './components/RefusePrompt'
import type { Entered } from './hooks/useEntryForm'
import { type ExamFormStart, useExamForm } from './hooks/useExamForm'

/** `onDone` is given the id of the exam in either list, after saving it, refusing its grade or moving it back. */
type Props = ExamFormStart & { onDone: (id: string) => void }

export function ExamForm({ onDone, ...start }: Props) {
  const { t } = useTranslation()
  const { form, id, degree, preview, isUndecided, questions, finish, saveAndRestart, refuse } =
    useExamForm(start)
  const close = useClosePage()
  const hasLargeText = useLargeText()
  const [asking, setAsking] = useState<'delete' | 'moveBack' | 'link'>()
  const [refused, setRefused] = useState<Entered>()
  const { original, passed } = start
  const { finished, ungradedTotal } = degree.plan
  const { draft } = form
  const { target } = draft.linking
  const { question } = questions
  const leave = (examId: string) => leaveUnasked(() => onDone(examId))
  const saveAndLeave = () => finish(leave)
  const askLink = () => setAsking('link')
  const askToMove = () => setAsking('moveBack')
  const askToRefuse = () => form.submit(async (entered) => setRefused(entered))
  const endAsking = () => setAsking(undefined)
  const isLinkBroken = !currentLink(form.context, target)
  // Only these two fields are passed, so that a key in another one does not search the exams again.
  const hasTwin = hasDuplicate(
    degree.exams,
    { name: draft.name, date: draft.date },
    target.replaced?.id ?? id
  )
  const isDuplicate = !isLinkBroken && hasTwin
  const suggestions = suggestionsOf(draft, form.context)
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
    <Button testID="save-and-add" look="tinted" label={t('form.saveAndAdd')} onPress={saveAndRestart} />
  )

  const warnings = (
    <>
      {lateWarning && <PinnedWarning testID="after-graduation" text={lateWarning} />}
      {isDuplicate && <PinnedWarning testID="duplicate-warning" text={t('form.duplicate')} />}
    </>
  )

  const effect = !isLinkBroken && (
    <DraftEffect
      degree={degree}
      preview={preview}
      onChooseLink={isUndecided ? askLink : undefined}
      onRefuse={!original && canBeRefused(draft) ? askToRefuse : undefined}
    />
  )

  return (
    <>
      <TitleBar title={t(original ? 'form.editTitle' : 'form.newTitle')} action={deleteButton} />
      <Form
        {...form}
        save={finish}
        saveID="save-exam"
        onSave={saveAndLeave}
        warnings={warnings}
        beforeSave={!hasLargeText && addAnotherButton}
      >
        <ExamFields
          form={form}
          autoFocus={!original && !passed}
          onSubmit={saveAndLeave}
          afterName={<LinkLine form={form} suggestions={suggestions} onChange={askLink} />}
          hasSuggestions={suggestions.length > 0}
          afterCredits={<ModuleChoice form={form} />}
          asksWhatItReplaces={ungradedTotal !== null}
          effect={effect}
          history={historyOf(draft, original)}
          onRemoveAttempt={(attempt) => form.set.removedAttempts([...draft.removedAttempts, attempt])}
        />
        {hasLargeText && addAnotherButton}
        {original && (
          <Button testID="move-back" look="bare" label={t('planned.moveBack')} onPress={askToMove} />
        )}
      </Form>

      {asking === 'delete' && original && (
        <DeleteExamPrompt exam={original} onClose={endAsking} onDone={close} />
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
          draft={fieldsOf(draft)}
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
    </>
  )
}
