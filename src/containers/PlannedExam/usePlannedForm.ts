import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { useSaveAndAdd } from '@/containers/shared/examFields/useSaveAndAdd'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { changedFields } from '@/domain/changes'
import type { PlannedExam } from '@/domain/graduation/plan'
import { OPEN } from '@/domain/graduation/plannedExams'
import { plannedExamSchema } from '@/domain/graduation/planSchema'
import { numberText, readWholeNumber } from '@/domain/text'
import { inputContext, validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { record } from '@/store/record'

const schema = plannedExamSchema.omit(['id'])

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
  const [initial] = useState(() => (original ? draftOf(original) : BLANK))
  const form = useDraftForm({
    initial,
    validate: (draft) =>
      validate(
        schema,
        { ...draft, name: draft.name.trim(), credits: readWholeNumber(draft.credits) },
        inputContext(new Date(), original)
      ),
    errorText: (t, field, code) => examErrorText(t, field === 'graded' ? 'resultKind' : field, code)
  })

  async function write(id: string, exam: Omit<PlannedExam, 'id'>) {
    const change = original
      ? record.editPlanned(id, changedFields(original, exam, ['graded', 'grade', 'lode']))
      : record.addPlanned({ id, ...exam })
    return !!(await withErrorToast(change, t('planned.saved', { name: exam.name })))
  }

  return { form, ...useSaveAndAdd(form, { originalId: original?.id, write, startNext: () => BLANK }) }
}
