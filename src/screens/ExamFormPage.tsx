import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import { useState } from 'react'
import { Page } from '@/components/layout/Page'
import { ExamForm } from '@/containers/ExamForm'
import { withId } from '@/domain/changes'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function ExamFormPage({ navigation, route }: PageProps<'ExamForm'>) {
  const { examId, plannedId, carried } = route.params ?? {}
  const [original] = useState(() => withId(currentRecord().exams, examId))
  const [passed] = useState(() => withId(currentRecord().plan.planned, plannedId))

  /** Shows the exam in its list, unless the student came from a place that tells its effect. */
  function leave(revealId: string) {
    const { routes } = navigation.getState()
    const fromFigures = routes.length > 2 || getFocusedRouteNameFromRoute(routes[0]!) === 'Charts'
    if (passed || (original && fromFigures)) navigation.goBack()
    else navigation.popTo('Tabs', { screen: 'Exams', params: { revealId } })
  }

  if (examId && !original) return <GonePage title="form.editTitle" gone="examGone" />
  if (plannedId && !passed) return <GonePage title="form.newTitle" gone="plannedGone" />
  return (
    <Page>
      <ExamForm original={original} passed={passed} carried={carried} onDone={leave} />
    </Page>
  )
}
