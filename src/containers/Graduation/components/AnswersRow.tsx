import { useTranslation } from 'react-i18next'
import { LinkRow, RowDetail } from '@/components/basics/LinkRow'
import { pointsText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'

const ANSWERS = ['thesisPoints', 'bonusPoints', 'ungradedTotal'] as const

/** Shows the questions, folded into one row that shows their answers. */
export function AnswersRow({ onUnfold }: { onUnfold: () => void }) {
  const { t } = useTranslation()
  const plan = useRecord((state) => state.plan)
  const given = ANSWERS.filter((field) => (field === 'bonusPoints' ? plan[field] > 0 : plan[field] !== null))
  return (
    <LinkRow
      testID="graduation-answers"
      icon="flag-outline"
      title={`${t('graduation.goalTitle')}: ${pointsText(t, plan.goal)}`}
      onPress={onUnfold}
    >
      <RowDetail>
        {given
          .map((field) => t(`graduation.answers.${field}`, { value: pointsText(t, plan[field]) }))
          .join(' · ')}
      </RowDetail>
    </LinkRow>
  )
}
