import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { LinkCard } from '@/components/basics/LinkCard'
import { creditsOf } from '@/domain/graduation/plannedExams'
import { amountText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'

export function PlannedCard({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const planned = useRecord((state) => state.plan.planned)
  return (
    <LinkCard testID="open-planned" icon="calendar-outline" title={t('planned.title')} onPress={onOpen}>
      <AppText font="meta" color="textSecondary">
        {planned.length === 0
          ? t('planned.none')
          : `${amountText(t, 'exams', planned.length)} · ${amountText(t, 'credits', creditsOf(planned))}`}
      </AppText>
    </LinkCard>
  )
}
