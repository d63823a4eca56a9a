import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Sitting } from '@/containers/Sitting'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function SittingPage({ navigation, route }: PageProps<'Sitting'>) {
  const { t } = useTranslation()
  const { plannedId, outcome } = route.params
  const [exam] = useState(() => currentRecord().plan.planned.find(({ id }) => id === plannedId))
  if (!exam) return <GonePage title={t('sitting.question')} message={t('recordError.plannedGone')} />

  return (
    <Page pushed title={t(`sitting.outcome.${outcome}`)}>
      <Sitting exam={exam} outcome={outcome} onSaved={navigation.goBack} />
    </Page>
  )
}
