import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Deadlines } from '@/containers/Deadlines'
import { UndoBar } from '@/containers/UndoBar'
import type { PageProps } from '@/navigators/routes'

export function DeadlinesPage({ navigation }: PageProps<'Deadlines'>) {
  const { t } = useTranslation()
  return (
    <Page pushed title={t('deadlines.title')}>
      <Deadlines
        onAdd={() => navigation.navigate('Deadline')}
        onEdit={(deadlineId) => navigation.navigate('Deadline', { deadlineId })}
        onOpenExam={(examId) => navigation.navigate('ExamForm', { examId })}
      />
      <UndoBar />
    </Page>
  )
}
