import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type DraftForm, useDraftForm } from '@/components/form/useDraftForm'
import { showToast } from '@/components/overlays/Toasts'
import { dayOf, latestDayFrom } from '@/domain/calendarDay'
import { examChanges } from '@/domain/changes'
import type { Exam, ExamDetails } from '@/domain/exam'
import { blankDraft, draftOf, type ExamDraft, readDraft, settleDraft } from '@/domain/examDraft'
import { examSchema } from '@/domain/examSchema'
import { statsOf } from '@/domain/statistics'
import { decimalText } from '@/languages/figures'
import { newExamId, record, useRecord } from '@/store/record'
import { withErrorToast } from '../../shared/withErrorToast'
import { examErrorText } from '../examErrorText'

export type ExamDraftForm = DraftForm<ExamDraft, ExamDetails>

/** An exam stays editable after the clock moves back past its date. */
function latestDayFor(original?: Exam) {
  const tomorrow = latestDayFrom(new Date())
  return original && original.date > tomorrow ? original.date : tomorrow
}

export function useExamForm(original?: Exam) {
  const { t } = useTranslation()
  const [id, setId] = useState(() => original?.id ?? newExamId())
  const [initial] = useState(() =>
    original ? draftOf(original) : blankDraft(dayOf(new Date()), useRecord.getState().exams.at(-1))
  )
  const form: ExamDraftForm = useDraftForm({
    initial,
    check: (draft) => examSchema(latestDayFor(original))(readDraft(draft)),
    errorText: examErrorText,
    settle: settleDraft
  })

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

  const saveAndRestart = () =>
    save((details) => {
      // The focus moves first, or the field that it leaves would be validated as part of the next exam.
      form.focus.moveTo('name')
      setId(newExamId())
      form.restart(blankDraft(details.date, details))
    })

  return { form, id, latestDay: latestDayFor(original), save, saveAndRestart }
}
