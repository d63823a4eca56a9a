import { useTranslation } from 'react-i18next'
import { DateField } from '@/components/form/DateField'
import { RadioField } from '@/components/form/RadioField'
import { Toggle } from '@/components/form/Toggle'
import { COURSE_YEARS } from '@/domain/exams/exam'
import { useField } from '@/hooks/useDraftForm'
import { ExamTypeField } from './ExamTypeField'
import { NotesField } from './NotesField'
import type { ExamDraftForm } from './useExamDraft'

/** The fields that have a starting value, and which most exams leave alone. */
export function DetailFields({ form }: { form: ExamDraftForm }) {
  const { t } = useTranslation()
  const { draft } = form
  const date = useField(form, 'date')
  const notes = useField(form, 'notes')
  return (
    <>
      <DateField {...date} label={t('form.date')} latestDay={form.latestDay} />
      <RadioField
        field="courseYear"
        label={t('form.courseYear')}
        values={COURSE_YEARS}
        labelOf={String}
        selected={draft.courseYear}
        onChoose={form.set.courseYear}
      />
      <ExamTypeField selected={draft.examType} onChoose={form.set.examType} />
      {draft.resultKind === 'grade' && (
        <Toggle
          testID="field-inAverage"
          label={t('form.inAverage')}
          hint={t('form.inAverageHint')}
          on={draft.inAverage}
          onChange={form.set.inAverage}
        />
      )}
      <NotesField {...notes} />
    </>
  )
}
