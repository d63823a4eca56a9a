import type { ReactNode } from 'react'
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
  /** A browser calls it for Enter on the grade. */
  onSubmit: () => unknown
  afterName?: ReactNode
  /** It is set while `afterName` suggests exams, which fill in the credits too. */
  hasSuggestions?: boolean
  afterCredits?: ReactNode
  afterResult?: ReactNode
  history?: ReactNode
}

export function ExamFields(props: Props) {
  const { form, autoFocus, onSubmit, afterName, hasSuggestions, afterCredits, afterResult, history } = props
  const { t } = useTranslation()
  const { draft, change, focus } = form
  const name = useField(form, 'name')
  const credits = useField(form, 'credits')
  const date = useField(form, 'date')
  const grade = useField(form, 'grade')
  const graded = draft.resultKind === 'grade'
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
      <CreditsField
        {...credits}
        date={{ ...date, label: t('form.date'), latestDay: form.latestDay }}
        next={graded ? 'grade' : 'date'}
        onChoose={hasSuggestions ? undefined : chooseCredits}
      />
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
          hidesLabel
          lode={draft.lode}
          onChangeLode={form.set.lode}
          onSubmit={onSubmit}
        />
      )}
      {afterResult}
      <DetailFields form={form} history={history} />
    </>
  )
}
