import { useMemo } from 'react'
import { Page } from '@/components/layout/Page'
import { Exams } from '@/containers/Exams'
import { pickFileToImport } from '@/containers/shared/fileTransfer'
import type { TabProps } from '@/navigators/routes'

export function ExamsTab({ navigation, route }: TabProps<'Exams'>) {
  const links = useMemo(
    () => ({
      onRevealed: () => navigation.setParams({ revealId: undefined }),
      onAdd: () => navigation.navigate('ExamForm'),
      onEdit: (examId: string) => navigation.navigate('ExamForm', { examId }),
      onPaste: () => navigation.navigate('PasteList'),
      onImport: async () => (await pickFileToImport()) && navigation.navigate('ImportPreview')
    }),
    [navigation]
  )
  return (
    <Page>
      <Exams revealId={route.params?.revealId} {...links} />
    </Page>
  )
}
