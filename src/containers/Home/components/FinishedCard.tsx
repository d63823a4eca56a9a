import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { LinkCard } from '@/components/basics/LinkCard'
import type { Finish } from '@/domain/degrees/finish'
import { dayText } from '@/languages/dates'
import { markText } from '@/languages/degreeText'

export function FinishedCard({ finish, onOpen }: { finish: Finish; onOpen: () => void }) {
  const { t } = useTranslation()
  return (
    <LinkCard testID="open-finished" icon="ribbon-outline" title={t('degrees.mark')} onPress={onOpen}>
      <AppText testID="final-mark" font="figure" color="primary">
        {markText(t, finish)}
      </AppText>
      <AppText font="meta" color="textSecondary">
        {dayText(t, finish.date)}
      </AppText>
    </LinkCard>
  )
}
