import { useEffect, useLayoutEffect, useState } from 'react'
import { showToast } from '@/components/overlays/Toasts'
import { dayOf } from '@/domain/calendarDay'
import { examChanges } from '@/domain/changes'
import type { Exam, ExamDetails } from '@/domain/exam'
import { blankDraft, draftOf } from '@/domain/examDraft'
import { passedFields, plannedNamesake } from '@/domain/graduation/passing'
import { EMPTY_PLAN, type PlannedExam } from '@/domain/plan'
import type { Retake } from '@/domain/retake'
import { useStableCallback } from '@/hooks/useStableCallback'
import { useTranslation } from '@/hooks/useTranslation'
import { leadingMeanText } from '@/languages/figures'
import { newExamId, record, useRecord } from '@/store/record'
import { withErrorToast } from '../../shared/withErrorToast'
import { useExamDraft } from './useExamDraft'

/** `passed` is the planned exam that the student has passed, whatever name they now give it. */
export function useExamForm(original?: Exam, passed?: PlannedExam, retake?: Retake) {
  const { t } = useTranslation()
  const [entry, setEntry] = useState(() => ({ id: original?.id ?? newExamId(), passed }))
  const [chosenId, setChosenId] = useState<string>()
  const [previousId, setPreviousId] = useState<string>()
  const [initial] = useState(() => {
    if (original) return draftOf(original)
    const blank = blankDraft(dayOf(new Date()), useRecord.getState().exams.at(-1)?.courseYear)
    return passed ? { ...blank, ...passedFields(passed) } : blank
  })
  const form = useExamDraft(initial, original)

  const { id } = entry
  const planned = useRecord((state) => (original ? EMPTY_PLAN : state.plan).planned)
  const replaced =
    planned.find((exam) => exam.id === entry.passed?.id) ??
    plannedNamesake(planned, form.draft.name, chosenId)

  useEffect(() => {
    if (passed?.graded) form.focus.moveTo('grade')
  }, [passed, form.focus])

  // As edits, so that leaving asks about them.
  const { change } = form
  useLayoutEffect(() => {
    if (retake) change(retake)
  }, [retake, change])

  const choose = useStableCallback((exam: PlannedExam) => {
    setEntry({ ...entry, passed: undefined })
    setChosenId(exam.id)
    form.change(passedFields(exam))
    form.focus.moveTo(exam.graded ? 'grade' : 'resultKind')
  })

  const save = (afterwards: (details: ExamDetails) => void) =>
    form.submit(async (details) => {
      const saved = await withErrorToast(
        original
          ? record.editExam(id, examChanges(original, details))
          : record.addExam(id, details, replaced?.id)
      )
      if (!saved) return
      const mean = leadingMeanText(saved.result.exams, saved.result.plan)
      showToast('success', t('form.saved', { name: details.name }), mean)
      afterwards(details)
    })

  /** After "Save and add another", an untouched form means that the student has finished. */
  const finish = (onSaved: (id: string) => void) =>
    previousId && !form.dirty ? onSaved(previousId) : save(() => onSaved(id))

  const saveAndRestart = () =>
    save(({ date, courseYear }) => {
      form.focus.moveTo('name')
      setPreviousId(id)
      setEntry({ id: newExamId(), passed: undefined })
      form.restart(blankDraft(date, courseYear))
    })

  return { form, id, finish, saveAndRestart, suggestions: { planned, replaced, onChoose: choose } }
}
