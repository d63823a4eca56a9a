import { useState } from 'react'
import { Page } from '@/components/layout/Page'
import { PlannedExamForm } from '@/containers/PlannedExam'
import { withId } from '@/domain/changes'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function PlannedExamPage({ navigation, route: { params } }: PageProps<'PlannedExam'>) {
  const [original] = useState(() => withId(currentRecord().plan.planned, params?.plannedId))

  /** Shows the exam in its list, unless the student came from What if, which lists it too. */
  function leave(revealId: string) {
    if (navigation.getState().routes.length > 2) navigation.goBack()
    else navigation.popTo('Tabs', { screen: 'Exams', params: { revealId } })
  }

  if (params && !original) return <GonePage title="planned.formTitle" gone="plannedGone" />
  return (
    <Page>
      <PlannedExamForm original={original} onDone={leave} />
    </Page>
  )
}
