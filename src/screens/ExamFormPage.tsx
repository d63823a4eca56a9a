import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { ExamForm } from '@/containers/ExamForm'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function ExamFormPage({ navigation, route }: PageProps<'ExamForm'>) {
  const { t } = useTranslation()
  const { examId, plannedId, retake } = route.params ?? {}
  const [original] = useState(() => currentRecord().exams.find(({ id }) => id === examId))
  const [passed] = useState(() => currentRecord().plan.planned.find(({ id }) => id === plannedId))

  /** Shows the exam in its list, unless the student came from a place that tells its effect. */
  function leave(revealId: string) {
    const { routes } = navigation.getState()
    const fromFigures = routes.length > 2 || getFocusedRouteNameFromRoute(routes[0]!) === 'Charts'
    if (passed || (original && fromFigures)) navigation.goBack()
    else navigation.popTo('Tabs', { screen: 'Exams', params: { revealId } })
  }

  if (examId && !original) return <GonePage title={t('form.editTitle')} message={t('recordError.examGone')} />
  if (plannedId && !passed)
    return <GonePage title={t('form.newTitle')} message={t('recordError.plannedGone')} />

  return (
    <Page pushed>
      <ExamForm
        original={original}
        passed={passed}
        retake={retake}
        onSaved={leave}
        onPlanned={leave}
        onRetake={(id, entered, passedId) =>
          navigation.replace('ExamForm', { examId: id, retake: entered, plannedId: passedId })
        }
        onBack={navigation.goBack}
      />
    </Page>
  )
}
