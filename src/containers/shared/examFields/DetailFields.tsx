import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Disclosure } from '@/components/basics/ListItem'
import { RadioField } from '@/components/form/RadioGroup'
import { Toggle } from '@/components/form/Toggle'
import type { Attempt } from '@/domain/exams/attempt'
import { COURSE_YEARS } from '@/domain/exams/exam'
import { isDraftSwitchedOff } from '@/domain/exams/examDraft'
import type { historyOf } from '@/domain/saving/examEntry'
import { useField } from '@/hooks/useDraftForm'
import { joinDetails } from '@/languages/sentence'
import { Attempts } from './Attempts'
import { ExamTypeField, NotesField } from './CourseFields'
import type { ExamDraftForm } from './examDraftForm'

export type DetailProps = {
  form: ExamDraftForm
  /** The exam keeps these notes and attempts beside its own fields. */
  history?: ReturnType<typeof historyOf>
  onRemoveAttempt?: (attempt: Attempt) => void
}

/** Most exams leave these fields alone, so they fold into one row that shows their values. */
export function DetailFields({ form, history, onRemoveAttempt }: DetailProps) {
  const { t } = useTranslation()
  const { draft } = form
  const notes = useField(form, 'notes')
  const hasText = draft.notes !== '' || !!history

  // They open by themselves when there comes to be something to see, and only the student closes them.
  const [isOpen, setOpen] = useState(hasText)
  const [hadText, setHadText] = useState(hasText)
  if (hasText !== hadText) setHadText(hasText)
  if (!isOpen && (notes.error || (hasText && !hadText))) setOpen(true)

  const values = joinDetails(
    t('form.year', { year: draft.courseYear }),
    t(`examType.${draft.examType}`),
    isDraftSwitchedOff(draft) && t('common.notInAverage')
  )

  function toggle() {
    setOpen(!isOpen)
    if (!isOpen) requestAnimationFrame(() => form.focus.reveal('courseYear', 'notes'))
  }

  return (
    <>
      <Disclosure
        testID="form-more"
        title={t('form.more')}
        detail={values}
        expanded={isOpen}
        allowDoubleTap={false}
        onPress={toggle}
      />
      {isOpen && (
        <>
          <RadioField
            {...form.chosen('courseYear')}
            label={t('form.courseYear')}
            values={COURSE_YEARS}
            labelOf={String}
          />
          <ExamTypeField {...form.chosen('examType')} />
          {draft.resultKind === 'grade' && (
            <Toggle
              {...form.switched('inAverage')}
              label={t('form.inAverage')}
              hint={t('form.inAverageHint')}
            />
          )}
          <NotesField {...notes} />
          {history?.notes && (
            <Caption testID="linked-notes">{t('link.notes', { notes: history.notes })}</Caption>
          )}
          {history && <Attempts attempts={history.attempts} onRemove={onRemoveAttempt} />}
        </>
      )}
    </>
  )
}
