import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Deadlines } from '@/containers/Deadlines'
import { UndoBar } from '@/containers/UndoBar'

export function DeadlinesPage() {
  const { t } = useTranslation()
  return (
    <Page title={t('deadlines.title')} hasCards>
      <Deadlines />
      <UndoBar />
    </Page>
  )
}
