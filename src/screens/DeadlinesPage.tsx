import { Page } from '@/components/layout/Page'
import { Deadlines } from '@/containers/Deadlines'
import { UndoBar } from '@/containers/UndoBar'

export const DeadlinesPage = () => (
  <Page title="deadlines.title" hasCards>
    <Deadlines />
    <UndoBar />
  </Page>
)
