import { Page } from '@/components/layout/Page'
import { Exams } from '@/containers/Exams'
import type { TabProps } from '@/navigators/routes'

export const ExamsTab = ({ navigation, route }: TabProps<'Exams'>) => (
  <Page>
    <Exams {...route.params} onShow={(segment) => navigation.setParams({ segment, revealId: undefined })} />
  </Page>
)
