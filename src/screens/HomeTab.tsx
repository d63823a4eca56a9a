import { Page } from '@/components/layout/Page'
import { Home } from '@/containers/Home'
import type { TabProps } from '@/navigators/routes'

export function HomeTab({ navigation }: TabProps<'Home'>) {
  return (
    <Page branded>
      <Home
        onAddExam={() => navigation.navigate('ExamForm')}
        onOpenGraduation={() => navigation.navigate('Graduation')}
        onOpenProfile={() => navigation.navigate('Profile')}
      />
    </Page>
  )
}
