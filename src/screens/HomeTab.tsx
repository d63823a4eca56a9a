import { Page } from '@/components/layout/Page'
import { Home } from '@/containers/Home'
import { pickFileToImport } from '@/containers/shared/fileTransfer'
import type { TabProps } from '@/navigators/routes'

export function HomeTab({ navigation }: TabProps<'Home'>) {
  return (
    <Page branded>
      <Home
        onAddExam={() => navigation.navigate('ExamForm')}
        onPaste={() => navigation.navigate('PasteList')}
        onRestore={async () => (await pickFileToImport()) && navigation.navigate('ImportPreview')}
        onOpenGraduation={() => navigation.navigate('Graduation')}
        onOpenProfile={() => navigation.navigate('Profile')}
      />
    </Page>
  )
}
