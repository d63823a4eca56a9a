import { type ReactNode, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { InputField } from '@/components/form/InputField'
import { RadioField } from '@/components/form/RadioField'
import { RESULT_KINDS } from '@/domain/exams/exam'
import { useField } from '@/hooks/useDraftForm'
import { CreditsField } from './CreditsField'
import { DetailFields } from './DetailFields'
import { GradeField } from './GradeField'
import type { ExamDraftForm } from './useExamDraft'

type Props = {
  form: ExamDraftForm
  autoFocus?: boolean
  /** Enter on the grade, in a browser. */
  onSubmit: () => unknown
  afterName?: ReactNode
  afterCredits?: ReactNode
  afterResult?: ReactNode
  afterNotes?: ReactNode
}

/** An exam's fields, for a `FormBody`. */
export function ExamFields(props: Props) {
  const { form, autoFocus, onSubmit, afterName, afterCredits, afterResult, afterNotes } = props
  const { t } = useTranslation()
  const { draft, change, focus } = form
  const name = useField(form, 'name')
  const credits = useField(form, 'credits')
  const grade = useField(form, 'grade')
  const graded = draft.resultKind === 'grade'
  // The fields that the student starts with do not wait for the rest, which follow in the next draw.
  const drawsDetails = useDeferredValue(true, false)
  const chooseCredits = (count: number) => {
    change({ credits: String(count) })
    if (graded && grade.value === '') focus.moveTo('grade')
  }

  return (
    <>
      <InputField
        {...name}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus={autoFocus}
        autoCapitalize="sentences"
        next="credits"
      />
      {afterName}
      <CreditsField {...credits} next={graded ? 'grade' : 'date'} onChoose={chooseCredits} />
      {afterCredits}
      <RadioField
        field="resultKind"
        idPrefix="kind"
        label={t('form.resultKind')}
        hint={draft.resultKind === 'riconosciuto' ? t('form.recognisedHint') : undefined}
        values={RESULT_KINDS}
        labelOf={(kind) => t(`resultKind.${kind}`)}
        selected={draft.resultKind}
        onChoose={form.set.resultKind}
      />
      {graded && (
        <GradeField
          {...grade}
          label={t('form.grade')}
          lode={draft.lode}
          onChangeLode={form.set.lode}
          onSubmit={onSubmit}
        />
      )}
      {drawsDetails && afterResult}
      {drawsDetails && <DetailFields form={form} />}
      {drawsDetails && afterNotes}
    </>
  )
}
