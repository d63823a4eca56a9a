import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { ExamForm } from '@/containers/ExamForm'
import type { ExamDraft } from '@/domain/exams/examDraft'
import type { PageProps } from '@/navigators/routes'
import { afterPaint } from '@/services/scheduling'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function ExamFormPage({ navigation, route }: PageProps<'ExamForm'>) {
  const { t } = useTranslation()
  const { examId, plannedId, carried } = route.params ?? {}
  const [original] = useState(() => currentRecord().exams.find(({ id }) => id === examId))
  const [passed] = useState(() => currentRecord().plan.planned.find(({ id }) => id === plannedId))

  /** Shows the exam in its list, unless the student came from a place that tells its effect. */
  function leave(revealId: string) {
    const { routes } = navigation.getState()
    const fromFigures = routes.length > 2 || getFocusedRouteNameFromRoute(routes[0]!) === 'Charts'
    if (passed || (original && fromFigures)) navigation.goBack()
    else navigation.popTo('Tabs', { screen: 'Exams', params: { revealId } })
  }

  /** Opening another degree closes every screen, so the form opens again once that degree's Home is there. */
  const reopen = (draft: ExamDraft) => afterPaint(() => navigation.navigate('ExamForm', { carried: draft }))

  if (examId && !original) return <GonePage title={t('form.editTitle')} message={t('recordError.examGone')} />
  if (plannedId && !passed)
    return <GonePage title={t('form.newTitle')} message={t('recordError.plannedGone')} />

  return (
    <Page pushed>
      <ExamForm
        original={original}
        passed={passed}
        carried={carried}
        onDone={leave}
        onCarry={reopen}
        onBack={navigation.goBack}
      />
    </Page>
  )
}
