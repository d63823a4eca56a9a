import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Graduation } from '@/containers/Graduation'
import { UndoBar } from '@/containers/UndoBar'
import type { PageProps } from '@/navigators/routes'

export function GraduationPage({ navigation }: PageProps<'Graduation'>) {
  const { t } = useTranslation()
  return (
    <Page pushed title={t('graduation.title')}>
      <Graduation
        onOpenRules={() => navigation.navigate('CourseRules')}
        onAdd={() => navigation.navigate('PlannedExam')}
        onEdit={(plannedId) => navigation.navigate('PlannedExam', { plannedId })}
        onPassed={(plannedId) => navigation.navigate('ExamForm', { plannedId })}
      />
      <UndoBar />
    </Page>
  )
}
