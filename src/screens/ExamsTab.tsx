import { useCallback } from 'react'
import { Page } from '@/components/layout/Page'
import { Exams } from '@/containers/Exams'
import { pickFileToImport } from '@/containers/shared/fileTransfer'
import type { TabProps } from '@/navigators/routes'

export function ExamsTab({ navigation, route }: TabProps<'Exams'>) {
  const edit = useCallback((examId: string) => navigation.navigate('ExamForm', { examId }), [navigation])
  return (
    <Page>
      <Exams
        revealId={route.params?.revealId}
        onRevealed={() => navigation.setParams({ revealId: undefined })}
        onAdd={() => navigation.navigate('ExamForm')}
        onPaste={() => navigation.navigate('PasteList')}
        onEdit={edit}
        onImport={async () => (await pickFileToImport()) && navigation.navigate('ImportPreview')}
      />
    </Page>
  )
}
