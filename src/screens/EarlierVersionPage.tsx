import { Page } from '@/components/layout/Page'
import { VersionPreview } from '@/containers/Restore'
import type { PageProps } from '@/navigators/routes'

export const EarlierVersionPage = ({ route }: PageProps<'EarlierVersion'>) => (
  <Page title="versions.pageTitle" hidesSubtitle>
    <VersionPreview {...route.params} />
  </Page>
)
