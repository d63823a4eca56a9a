import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Sitting } from '@/containers/Sitting'
import { withId } from '@/domain/changes'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function SittingPage({ route }: PageProps<'Sitting'>) {
  const { t } = useTranslation()
  const { plannedId, outcome } = route.params
  const [exam] = useState(() => withId(currentRecord().plan.planned, plannedId))
  if (!exam) return <GonePage title="sitting.question" gone="plannedGone" />
  return (
    <Page title={t(`sitting.outcome.${outcome}`)}>
      <Sitting exam={exam} outcome={outcome} />
    </Page>
  )
}
