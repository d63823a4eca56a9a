import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import { dayOf } from '@/domain/calendarDay'
import { examChanges } from '@/domain/changes'
import type { Exam, ExamDetails } from '@/domain/exam'
import { blankDraft, draftOf } from '@/domain/examDraft'
import { statsOf } from '@/domain/statistics'
import { decimalText } from '@/languages/figures'
import { newExamId, record, useRecord } from '@/store/record'
import { withErrorToast } from '../../shared/withErrorToast'
import { useExamDraft } from './useExamDraft'

export function useExamForm(original?: Exam) {
  const { t } = useTranslation()
  const [id, setId] = useState(() => original?.id ?? newExamId())
  const [previousId, setPreviousId] = useState<string>()
  const [initial] = useState(() =>
    original
      ? draftOf(original)
      : blankDraft(dayOf(new Date()), useRecord.getState().exams.at(-1)?.courseYear)
  )
  const form = useExamDraft(initial, original)

  const save = (afterwards: (details: ExamDetails) => void) =>
    form.submit(async (details) => {
      const saved = await withErrorToast(
        original ? record.editExam(id, examChanges(original, details)) : record.addExam(id, details)
      )
      if (!saved) return
      const { weightedMean } = statsOf(saved.result)
      showToast(
        'success',
        weightedMean === null ? t('form.saved') : t('form.savedMean', { mean: decimalText(weightedMean) })
      )
      afterwards(details)
    })

  /** After "Save and add another", an untouched form means that the student has finished. */
  const finish = (onSaved: (id: string) => void) =>
    previousId && !form.dirty ? onSaved(previousId) : save(() => onSaved(id))

  const saveAndRestart = () =>
    save(({ date, courseYear }) => {
      form.focus.moveTo('name')
      setPreviousId(id)
      setId(newExamId())
      form.restart(blankDraft(date, courseYear))
    })

  return { form, id, finish, saveAndRestart }
}
