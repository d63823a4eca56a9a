import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { DeadlineForm } from '@/containers/DeadlineForm'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function DeadlinePage({ navigation, route }: PageProps<'Deadline'>) {
  const { t } = useTranslation()
  const deadlineId = route.params?.deadlineId
  const [original] = useState(() => currentRecord().plan.deadlines.find(({ id }) => id === deadlineId))

  if (deadlineId !== undefined && !original)
    return <GonePage title={t('deadlines.formTitle')} message={t('recordError.deadlineGone')} />

  return (
    <Page pushed>
      <DeadlineForm original={original} onBack={navigation.goBack} />
    </Page>
  )
}
