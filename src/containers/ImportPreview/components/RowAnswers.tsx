// The answers about one row, or about all the rows of a group.
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { RadioGroup } from '@/components/form/RadioGroup'
import { type Decision, DECISIONS, PLAN_ANSWERS, type PlanAnswer } from '@/domain/importing/compare/choices'
import type { PlanQuestion } from '@/domain/importing/compare/linkPasses'

const IDS = {
  decision: { skip: 'decide-skip', update: 'decide-update', add: 'decide-add' },
  doubt: { skip: 'import-same', update: 'decide-update', add: 'import-another' }
}

type Props<Answer> = {
  label: string
  isForAll?: boolean
  selected?: Answer
  onChoose: (answer: Answer) => void
}

const idOf = (id: string, isForAll?: boolean) => (isForAll ? `all-${id}` : id)

type DecisionProps = Props<Decision> & { isUnsure: boolean; canUpdate: boolean }

export function Decisions({ label, isForAll, isUnsure, canUpdate, selected, onChoose }: DecisionProps) {
  const { t } = useTranslation()
  return (
    <RadioGroup
      label={label}
      choices={DECISIONS.filter((value) => canUpdate || value !== 'update').map((value) => ({
        value,
        label: t(isUnsure ? `import.unsure.answer.${value}` : `import.decision.${value}`),
        testID: idOf(IDS[isUnsure ? 'doubt' : 'decision'][value], isForAll)
      }))}
      selected={selected === 'update' && !canUpdate ? 'skip' : (selected ?? null)}
      onChoose={onChoose}
    />
  )
}

type PlanProps = Props<PlanAnswer> & { preventDoubleTap?: boolean }

export function PlanAnswers({ label, isForAll, selected, preventDoubleTap, onChoose }: PlanProps) {
  const { t } = useTranslation()
  return (
    <RadioGroup
      label={label}
      choices={PLAN_ANSWERS.map((value) => ({
        value,
        label: t(`import.unsure.planAnswer.${value}`),
        testID: idOf(`import-${value}`, isForAll)
      }))}
      selected={selected ?? null}
      preventDoubleTap={preventDoubleTap}
      onChoose={onChoose}
    />
  )
}

type QuestionProps = Omit<PlanProps, 'label'> & { planned: PlanQuestion['planned'] }

export function PlannedQuestion({ planned, ...answers }: QuestionProps) {
  const { t } = useTranslation()
  const text = t('import.unsure.planned', { name: planned.name })
  return (
    <>
      <AppText testID="import-plan-question" font="meta" color="warning">
        {text}
      </AppText>
      <PlanAnswers label={text} {...answers} />
    </>
  )
}
