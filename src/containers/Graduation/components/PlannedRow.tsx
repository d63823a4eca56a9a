import { useTranslation } from 'react-i18next'
import { LinkRow, RowDetail } from '@/components/basics/LinkRow'
import { creditsOf } from '@/domain/planned/plannedExams'
import { amountText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'

export function PlannedRow({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const planned = useRecord((state) => state.plan.planned)
  return (
    <LinkRow testID="open-planned" icon="calendar-outline" title={t('planned.title')} onPress={onOpen}>
      <RowDetail>
        {planned.length === 0
          ? t('planned.none')
          : `${amountText(t, 'exams', planned.length)} · ${amountText(t, 'credits', creditsOf(planned))}`}
      </RowDetail>
    </LinkRow>
  )
}
