import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import { useExamDraft } from '@/containers/shared/examFields/useExamDraft'
import { useSaveAndAdd } from '@/containers/shared/examFields/useSaveAndAdd'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { dayOf } from '@/domain/calendarDay'
import { changedFields, examChanges } from '@/domain/changes'
import type { Exam, ExamDetails } from '@/domain/exams/exam'
import { blankDraft, draftOf, type ExamDraft, settleDraft } from '@/domain/exams/examDraft'
import type { Retake } from '@/domain/exams/retake'
import { isEndedBy, passedFields, placeTaken, withSittingDate } from '@/domain/graduation/passing'
import { EMPTY_PLAN, type PlannedExam } from '@/domain/graduation/plan'
import { leadingMeanText } from '@/languages/figures'
import { currentRecord, record, useRecord } from '@/store/record'

const settleNewDraft = (draft: ExamDraft, before: ExamDraft, initial: ExamDraft) =>
  withSittingDate(settleDraft(draft, before), before, {
    planned: currentRecord().plan.planned,
    today: dayOf(new Date()),
    usualDate: initial.date
  })

/** `passed` is the planned exam that the student has passed, whatever name they now give it. */
export function useExamForm(original?: Exam, passed?: PlannedExam, retake?: Retake) {
  const { t } = useTranslation()
  const [stillPassing, setStillPassing] = useState(true)
  const [chosenId, setChosenId] = useState<string>()
  const [initial] = useState(() => {
    if (original) return draftOf(original)
    const today = dayOf(new Date())
    const blank = blankDraft(today, currentRecord().exams.at(-1)?.courseYear)
    return passed ? { ...blank, ...passedFields(passed, today) } : blank
  })
  const form = useExamDraft(initial, original, original ? settleDraft : settleNewDraft)
  const { change, focus } = form

  const exams = useRecord((state) => state.exams)
  const planned = useRecord((state) => state.plan.planned)
  const passedId = stillPassing ? passed?.id : undefined
  const replaced = placeTaken(
    { exams, planned },
    { name: form.draft.name, old: original, passedId, chosenId }
  )

  useEffect(() => {
    if (passed?.graded) focus.moveTo('grade')
  }, [passed, focus])

  // As edits, so that leaving asks about them.
  const applyRetake = useEffectEvent(() => retake && change(retake))
  useLayoutEffect(() => applyRetake(), [])

  const choose = (exam: PlannedExam) => {
    setStillPassing(false)
    setChosenId(exam.id)
    const filled = passedFields(exam, dayOf(new Date()))
    // What the student has set below the result stays.
    const { name, credits, resultKind, ...edited } = changedFields(form.initial, form.draft)
    change({ ...filled, ...edited })
    focus.moveTo(exam.graded ? 'grade' : 'resultKind')
  }

  async function write(id: string, entered: ExamDetails) {
    // The notes on a planned exam go with it, also where they were never filled in to be seen.
    const wasFilledIn = !original && [passed?.id, chosenId].includes(replaced?.id)
    const takesNotes = !wasFilledIn && isEndedBy(replaced, entered)
    const details = takesNotes ? { ...entered, notes: entered.notes ?? replaced.notes } : entered
    const saved = await withErrorToast(
      original
        ? record.editExam(id, examChanges(original, details), replaced?.id)
        : record.addExam(id, details, replaced?.id)
    )
    if (!saved) return false
    const after = saved.result
    showToast('success', t('form.saved', { name: details.name }), leadingMeanText(t, after.exams, after.plan))
    return true
  }

  const saving = useSaveAndAdd(form, {
    originalId: original?.id,
    write,
    startNext: ({ date, courseYear }) => blankDraft(date, courseYear)
  })

  return {
    form,
    ...saving,
    suggestions: { planned: original ? EMPTY_PLAN.planned : planned, replaced, onChoose: choose }
  }
}
