import { Page } from '@/components/layout/Page'
import { Home } from '@/containers/Home'
import type { TabProps } from '@/navigators/routes'
import { answerLink } from './answerLink'
import { fileLinks } from './fileLinks'

export function HomeTab({ navigation }: TabProps<'Home'>) {
  return (
    <Page branded>
      <Home
        onAddExam={() => navigation.navigate('ExamForm')}
        onPaste={() => navigation.navigate('PasteList')}
        onRestore={fileLinks(navigation).onRestore}
        onOpenGraduation={() => navigation.navigate('Graduation')}
        onOpenDeadlines={() => navigation.navigate('Deadlines')}
        onOpenPlanned={() => navigation.navigate('Exams', { segment: 'toTake' })}
        {...answerLink(navigation)}
        onStartDegree={() => navigation.navigate('NewDegree')}
        onOpenDegrees={() => navigation.navigate('Degrees')}
        onOpenDegree={(degreeId) => navigation.navigate('Degree', { degreeId })}
        onOpenProfile={() => navigation.navigate('Profile')}
      />
    </Page>
  )
}
