import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import { useHasOverlay } from '@/components/overlays/useOverlay'
import { useSaveAndAdd } from '@/containers/shared/examFields/useSaveAndAdd'
import { useFrozenRecord } from '@/containers/shared/record/useFrozenRecord'
import type { CalendarDay } from '@/domain/calendarDay'
import type { Exam } from '@/domain/exams/exam'
import { blankDraft, type ExamDraft } from '@/domain/exams/examDraft'
import { plannedCourse, type PlannedExam } from '@/domain/planned/plannedExam'
import { entryOf, linkQuestionOf } from '@/domain/saving/examEntry'
import { savingOf } from '@/domain/saving/saveExam'
import { leadingMeanText } from '@/languages/figures'
import { record } from '@/store/record'
import { openIn } from '@/store/recordQueue'
import { type Entered, useEntryForm } from './useEntryForm'
import { usePreview } from './usePreview'
import { useSaveQuestions } from './useSaveQuestions'

export type ExamFormStart = {
  /** This is the exam to edit, as it was when the form opened. It is absent for a new one. */
  original?: Exam
  /** This is the exam to take that the student has passed, whatever name they now give it. */
  passed?: PlannedExam
  /** This is what the student had entered in another degree's form. */
  carried?: ExamDraft
}

export function useExamForm({ original, passed, carried }: ExamFormStart) {
  const { t } = useTranslation()
  const { shown: degree, store, follow } = useFrozenRecord(openIn)
  const fields = useEntryForm(degree, original, passed)
  const { submit, ...questions } = useSaveQuestions(fields)
  const form = { ...fields, submit }
  const { change, focus } = form

  // No field can take the focus until the sheet that opened the form has gone.
  const hasOverlay = useHasOverlay()
  const awaitsFocus = useRef(!!passed && plannedCourse(passed).resultKind === 'grade')
  useEffect(() => {
    if (hasOverlay || !awaitsFocus.current) return
    awaitsFocus.current = false
    focus.moveTo('grade')
  }, [hasOverlay, focus])

  // It is entered as edits, so that the link follows its name and leaving asks about it.
  const enterCarried = useEffectEvent(() => carried && change(carried))
  useLayoutEffect(() => enterCarried(), [])

  async function write(id: string, { details, choices }: Entered) {
    const after = await store(record.saveExam({ ...savingOf(id, details, original), ...choices }))
    if (after) {
      const isNewLode = details.lode && !original?.lode
      const text = t(isNewLode ? 'form.savedLode' : 'form.saved', { name: details.name })
      showToast(isNewLode ? 'lode' : 'success', text, leadingMeanText(t, after.exams, after.plan))
    }
    return after?.saved.id
  }

  function startNext({ details }: Entered) {
    follow()
    return entryOf(blankDraft(details.date, details.courseYear))
  }

  const { id, finish, saveAndRestart } = useSaveAndAdd(form, { originalId: original?.id, write, startNext })

  async function refuse({ details, choices }: Entered, next: CalendarDay | null) {
    const after = await store(record.saveExam({ id, details, ...choices, refusal: { next } }))
    if (after) showToast('success', t('sitting.noted', { name: after.saved.name }))
    return after?.saved.id
  }

  const preview = usePreview(form, id)
  const isUndecided =
    linkQuestionOf(form.draft, form.context, degree, preview?.problem ? undefined : preview) !== undefined
  return { form, id, degree, questions, preview, isUndecided, finish, saveAndRestart, refuse }
}
