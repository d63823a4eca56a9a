import { StyleSheet } from 'react-native'
import { InputField } from '@/components/form/InputField'
import { RadioField } from '@/components/form/RadioField'
import { Toggle } from '@/components/form/Toggle'
import { COURSE_YEARS, EXAM_TYPES, type ExamType } from '@/domain/exam'
import { useTranslation } from '@/hooks/useTranslation'
import { i18n } from '@/languages/i18n'
import type { ExamDraftForm } from '../hooks/useExamDraft'
import { DateField } from './DateField'

const typeText = (type: ExamType) => i18n.t(`examType.${type}`)

/** The fields that have a starting value, and which most exams leave alone. */
export function DetailFields({ form }: { form: ExamDraftForm }) {
  const { t } = useTranslation()
  const { draft } = form
  return (
    <>
      <DateField
        {...form.feedback('date')}
        label={t('form.date')}
        day={draft.date}
        latestDay={form.latestDay}
        onChange={form.setter('date')}
      />
      <RadioField
        field="courseYear"
        label={t('form.courseYear')}
        values={COURSE_YEARS}
        labelOf={String}
        selected={draft.courseYear}
        onChoose={form.setter('courseYear')}
      />
      <RadioField
        field="examType"
        label={t('form.examType')}
        values={EXAM_TYPES}
        labelOf={typeText}
        selected={draft.examType}
        onChoose={form.setter('examType')}
      />
      {draft.resultKind === 'grade' && (
        <Toggle
          testID="field-inAverage"
          label={t('form.inAverage')}
          hint={t('form.inAverageHint')}
          on={draft.inAverage}
          onChange={form.setter('inAverage')}
        />
      )}
      <InputField {...form.typed('notes')} label={t('form.notes')} multiline style={styles.notes} />
    </>
  )
}

const styles = StyleSheet.create({
  notes: { height: 96, textAlignVertical: 'top' }
})
