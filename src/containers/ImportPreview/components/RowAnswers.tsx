import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { type ChoiceProps, RadioGroup } from '@/components/form/RadioGroup'
import { type Decision, DECISIONS, PLAN_ANSWERS, type PlanAnswer } from '@/domain/importing/compare/choices'

type Props<Answer> = Pick<ChoiceProps<Answer>, 'selected' | 'onChoose'> & {
  label: string
  isForAll?: boolean
  preventDoubleTap?: boolean
}

const DOUBT_IDS = { skip: 'import-same', update: 'decide-update', add: 'import-another' }

export function Decisions(props: Props<Decision> & { isUnsure: boolean; canUpdate: boolean }) {
  const { isForAll, isUnsure, canUpdate, selected } = props
  const { t } = useTranslation()
  return (
    <RadioGroup
      {...props}
      values={DECISIONS.filter((value) => canUpdate || value !== 'update')}
      labelOf={(value) => t(isUnsure ? `import.unsure.answer.${value}` : `import.decision.${value}`)}
      idOf={(value) => (isForAll ? 'all-' : '') + (isUnsure ? DOUBT_IDS[value] : `decide-${value}`)}
      selected={selected === 'update' && !canUpdate ? 'skip' : selected}
    />
  )
}

export function PlanAnswers(props: Props<PlanAnswer>) {
  const { t } = useTranslation()
  const idOf = (value: PlanAnswer) => `${props.isForAll ? 'all-' : ''}import-${value}`
  const labelOf = (value: PlanAnswer) => t(`import.unsure.planAnswer.${value}`)
  return <RadioGroup {...props} values={PLAN_ANSWERS} labelOf={labelOf} idOf={idOf} />
}

export function PlannedQuestion({ name, ...answers }: Omit<Props<PlanAnswer>, 'label'> & { name: string }) {
  const { t } = useTranslation()
  const text = t('import.unsure.planned', { name })
  return (
    <>
      <Caption testID="import-plan-question" color="warning">
        {text}
      </Caption>
      <PlanAnswers label={text} {...answers} />
    </>
  )
}
