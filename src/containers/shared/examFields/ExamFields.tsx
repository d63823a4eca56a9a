import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FieldOutcome } from '@/components/form/Field'
import { RadioField } from '@/components/form/RadioGroup'
import { Toggle } from '@/components/form/Toggle'
import { RESULT_KINDS } from '@/domain/exams/exam'
import { useField } from '@/hooks/useDraftForm'
import { NameField } from './CourseFields'
import { CreditsField } from './CreditsField'
import { DetailFields, type DetailProps } from './DetailFields'
import { GradeField } from './GradeField'

type Props = DetailProps & {
  autoFocus?: boolean
  /** A browser calls it for Enter on the grade. */
  onSubmit: () => unknown
  afterName?: ReactNode
  /** It is set while `afterName` suggests exams, which fill in the credits too. */
  hasSuggestions?: boolean
  afterCredits?: ReactNode
  asksWhatItReplaces?: boolean
  effect?: ReactNode
}

export function ExamFields(props: Props) {
  const { t } = useTranslation()
  const { form } = props
  const { draft, focus } = form
  const name = useField(form, 'name')
  const credits = useField(form, 'credits')
  const date = useField(form, 'date')
  const grade = useField(form, 'grade')
  const isGraded = draft.resultKind === 'grade'
  const isRecognised = draft.resultKind === 'riconosciuto'

  return (
    <>
      <NameField {...name} autoFocus={props.autoFocus} />
      {props.afterName}
      <CreditsField
        {...credits}
        date={{ ...date, label: t('form.date') }}
        next={isGraded ? 'grade' : 'date'}
        hidesUsual={props.hasSuggestions}
        onChosen={() => isGraded && grade.value === '' && focus.moveTo('grade')}
      />
      {props.afterCredits}
      <RadioField
        field="resultKind"
        label={t('form.resultKind')}
        hint={isRecognised ? t('form.recognisedHint') : undefined}
        values={RESULT_KINDS}
        labelOf={(kind) => t(`resultKind.${kind}`)}
        idOf={(kind) => `kind-${kind}`}
        selected={draft.resultKind}
        onChoose={form.set.resultKind}
      />
      {isGraded && (
        <GradeField
          {...grade}
          label={t('form.grade')}
          hidesLabel
          lode={draft.lode}
          onChangeLode={form.set.lode}
          onSubmit={props.onSubmit}
        />
      )}
      {isRecognised && props.asksWhatItReplaces && (
        <Toggle
          {...form.switched('replacesUngraded')}
          label={t('form.replacesUngraded')}
          hint={t('form.replacesUngradedHint')}
        />
      )}
      {props.effect && <FieldOutcome field="grade">{props.effect}</FieldOutcome>}
      <DetailFields form={form} history={props.history} onRemoveAttempt={props.onRemoveAttempt} />
    </>
  )
}
