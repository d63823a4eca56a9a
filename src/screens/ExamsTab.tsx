import { Page } from '@/components/layout/Page'
import { Exams } from '@/containers/Exams'
import type { TabProps } from '@/navigators/routes'
import { fileLinks } from './fileLinks'

export function ExamsTab({ navigation, route }: TabProps<'Exams'>) {
  return (
    <Page>
      <Exams
        revealId={route.params?.revealId}
        onRevealed={() => navigation.setParams({ revealId: undefined })}
        onAdd={() => navigation.navigate('ExamForm')}
        onEdit={(examId) => navigation.navigate('ExamForm', { examId })}
        onPaste={() => navigation.navigate('PasteList')}
        {...fileLinks(navigation)}
      />
    </Page>
  )
}
