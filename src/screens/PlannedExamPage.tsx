import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { PlannedExamForm } from '@/containers/PlannedExam'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function PlannedExamPage({ navigation, route }: PageProps<'PlannedExam'>) {
  const { t } = useTranslation()
  const plannedId = route.params?.plannedId
  const [original] = useState(() => currentRecord().plan.planned.find(({ id }) => id === plannedId))

  /** Shows the exam in its list, unless the student came from What if, which lists it too. */
  function leave(revealId: string) {
    if (navigation.getState().routes.length > 2) navigation.goBack()
    else navigation.popTo('Tabs', { screen: 'Exams', params: { revealId } })
  }

  if (plannedId !== undefined && !original)
    return <GonePage title={t('planned.formTitle')} message={t('recordError.plannedGone')} />

  return (
    <Page pushed>
      <PlannedExamForm original={original} onSaved={leave} onBack={navigation.goBack} />
    </Page>
  )
}
