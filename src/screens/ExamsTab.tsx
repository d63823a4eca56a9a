import { Page } from '@/components/layout/Page'
import { Exams } from '@/containers/Exams'
import type { TabProps } from '@/navigators/routes'
import { answerLink } from './answerLink'
import { fileLinks } from './fileLinks'

export function ExamsTab({ navigation, route }: TabProps<'Exams'>) {
  return (
    <Page>
      <Exams
        segment={route.params?.segment}
        revealId={route.params?.revealId}
        onShow={(segment) => navigation.setParams({ segment, revealId: undefined })}
        onAdd={(segment) => navigation.navigate(segment === 'passed' ? 'ExamForm' : 'PlannedExam')}
        onEdit={(examId) => navigation.navigate('ExamForm', { examId })}
        onEditPlanned={(plannedId) => navigation.navigate('PlannedExam', { plannedId })}
        onOpenWhatIf={() => navigation.navigate('WhatIf')}
        {...answerLink(navigation)}
        onPaste={() => navigation.navigate('PasteList')}
        {...fileLinks(navigation)}
      />
    </Page>
  )
}
