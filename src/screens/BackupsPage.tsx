import { Page } from '@/components/layout/Page'
import { Backups } from '@/containers/Backups'

export const BackupsPage = () => (
  <Page title="backup.title" hasCards hidesSubtitle>
    <Backups />
  </Page>
)
