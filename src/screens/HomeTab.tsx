import { Page } from '@/components/layout/Page'
import { Home } from '@/containers/Home'

export const HomeTab = () => (
  <Page branded>
    <Home />
  </Page>
)
