import { useState } from 'react'
import { showToast } from '@/components/overlays/Toasts'
import { changedFields } from '@/domain/changes'
import { OPEN } from '@/domain/graduation/plannedExams'
import type { PlannedExam } from '@/domain/plan'
import { plannedExamSchema } from '@/domain/planSchema'
import { numberText, readWholeNumber } from '@/domain/text'
import { inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { useTranslation } from '@/hooks/useTranslation'
import { newExamId, record } from '@/store/record'
import { examErrorText } from '../ExamForm/examErrorText'
import { withErrorToast } from '../shared/withErrorToast'
import { editPlanned } from './plannedActions'

const BLANK = { name: '', credits: '', ...OPEN }

const draftOf = ({ name, credits, graded, grade, lode }: PlannedExam) => ({
  name,
  credits: numberText(credits),
  graded,
  grade,
  lode
})

export function usePlannedForm(original?: PlannedExam) {
  const { t } = useTranslation()
  const [id, setId] = useState(() => original?.id ?? newExamId())
  const [restarted, setRestarted] = useState(false)
  const [initial] = useState(() => (original ? draftOf(original) : BLANK))
  const form = useDraftForm({
    initial,
    validate: (draft) =>
      validate(
        plannedExamSchema,
        { ...draft, id, name: draft.name.trim(), credits: readWholeNumber(draft.credits) },
        inputContext(new Date(), original)
      ),
    errorText: (field, code) => examErrorText(field === 'graded' ? 'resultKind' : field, code)
  })

  const write = (exam: PlannedExam) =>
    original
      ? editPlanned(id, changedFields(original, exam, ['graded', 'grade', 'lode']))
      : withErrorToast(record.addPlanned(exam))

  const save = (afterwards: () => void) =>
    form.submit(async (exam) => {
      if (!(await write(exam))) return
      showToast('success', t('planned.saved', { name: exam.name }))
      afterwards()
    })

  return {
    form,
    /** After "Save and add another", an untouched form means that the student has finished. */
    finish: (onDone: () => void) => (restarted && !form.dirty ? onDone() : save(onDone)),
    saveAndRestart: () =>
      save(() => {
        form.focus.moveTo('name')
        setRestarted(true)
        setId(newExamId())
        form.restart(BLANK)
      })
  }
}
