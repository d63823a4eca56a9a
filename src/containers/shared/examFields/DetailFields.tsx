import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { RadioField } from '@/components/form/RadioField'
import { Toggle } from '@/components/form/Toggle'
import { surfaces } from '@/components/layout/surfaces'
import { COURSE_YEARS, EXAM_TYPES } from '@/domain/exams/exam'
import { isDraftSwitchedOff } from '@/domain/exams/examDraft'
import { useField } from '@/hooks/useDraftForm'
import { space } from '@/theme'
import { ExamTypeField } from './ExamTypeField'
import { NotesField } from './NotesField'
import type { ExamDraftForm } from './useExamDraft'

type Props = {
  form: ExamDraftForm
  /** This follows the notes, and is given only if there is something to read in it. */
  history?: ReactNode
}

/** Most exams leave these fields alone, so they fold into one row that shows their values. */
export function DetailFields({ form, history }: Props) {
  const { t } = useTranslation()
  const { draft } = form
  const notes = useField(form, 'notes')
  const [yearError, typeError] = [form.typed('courseYear').error, form.typed('examType').error]
  const hasError = !!(notes.error ?? yearError ?? typeError)
  const hasText = draft.notes !== '' || !!history

  // They open by themselves when there comes to be something to see, and only the student closes them.
  const [isOpen, setOpen] = useState(hasText)
  const [hadText, setHadText] = useState(hasText)
  if (hasText !== hadText) setHadText(hasText)
  if (!isOpen && (hasError || (hasText && !hadText))) setOpen(true)

  const values = [
    COURSE_YEARS.some((year) => year === draft.courseYear) && t('form.year', { year: draft.courseYear }),
    EXAM_TYPES.includes(draft.examType) && t(`examType.${draft.examType}`),
    isDraftSwitchedOff(draft) && t('common.notInAverage')
  ]

  function toggle() {
    setOpen(!isOpen)
    if (!isOpen) requestAnimationFrame(() => form.focus.reveal('courseYear', 'notes'))
  }

  return (
    <>
      <Tappable
        testID="form-more"
        aria-expanded={isOpen}
        preventDoubleTap
        onPress={toggle}
        style={styles.row}
      >
        <View style={surfaces.fill}>
          <AppText font="rowTitle">{t('form.more')}</AppText>
          <AppText font="meta" color="textSecondary">
            {values.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={18} />
      </Tappable>
      {isOpen && (
        <>
          <RadioField
            field="courseYear"
            label={t('form.courseYear')}
            error={yearError}
            values={COURSE_YEARS}
            labelOf={String}
            selected={draft.courseYear}
            onChoose={form.set.courseYear}
          />
          <ExamTypeField error={typeError} selected={draft.examType} onChoose={form.set.examType} />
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
          {history}
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small }
})
