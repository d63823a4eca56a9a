import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { InputField } from '@/components/form/InputField'
import { RadioField } from '@/components/form/RadioField'
import { Toggle } from '@/components/form/Toggle'
import { COURSE_YEARS, EXAM_TYPES, type ExamType, RESULT_KINDS, type ResultKind } from '@/domain/exam'
import { useStableCallback } from '@/hooks/useStableCallback'
import { i18n } from '@/languages/i18n'
import type { ExamDraftForm } from '../hooks/useExamDraft'
import { CreditsField } from './CreditsField'
import { DateField } from './DateField'
import { GradeField } from './GradeField'

type Props = {
  form: ExamDraftForm
  autoFocus?: boolean
  /** Enter on the grade, in a browser. */
  onSubmit: () => unknown
  afterName?: ReactNode
  afterResult?: ReactNode
}

const kindText = (kind: ResultKind) => i18n.t(`resultKind.${kind}`)
const typeText = (type: ExamType) => i18n.t(`examType.${type}`)

/** An exam's fields, for a `FormBody`. Each is memoised, so that a key redraws only its own. */
export function ExamFields({ form, autoFocus, onSubmit, afterName, afterResult }: Props) {
  const { t } = useTranslation()
  const { draft } = form
  const graded = draft.resultKind === 'grade'
  const submit = useStableCallback(onSubmit)
  const chooseCredits = useStableCallback((credits: number) => {
    form.change({ credits: String(credits) })
    if (graded && draft.grade === '') form.focus.moveTo('grade')
  })

  return (
    <>
      <InputField
        {...form.typed('name')}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus={autoFocus}
        autoCapitalize="sentences"
        next="credits"
      />
      {afterName}
      <CreditsField {...form.typed('credits')} next={graded ? 'grade' : 'date'} onChoose={chooseCredits} />
      <RadioField
        field="resultKind"
        idPrefix="kind"
        label={t('form.resultKind')}
        hint={draft.resultKind === 'riconosciuto' ? t('form.recognisedHint') : undefined}
        values={RESULT_KINDS}
        labelOf={kindText}
        selected={draft.resultKind}
        onChoose={form.setter('resultKind')}
      />
      {graded && (
        <GradeField
          {...form.typed('grade')}
          label={t('form.grade')}
          lode={draft.lode}
          onChangeLode={form.setter('lode')}
          onSubmit={submit}
        />
      )}
      {afterResult}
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
      {graded && (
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
