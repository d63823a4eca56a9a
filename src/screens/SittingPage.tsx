import { useState } from 'react'
import { Page } from '@/components/layout/Page'
import { Sitting } from '@/containers/Sitting'
import { withId } from '@/domain/changes'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function SittingPage({ route }: PageProps<'Sitting'>) {
  const { plannedId, outcome } = route.params
  const [exam] = useState(() => withId(currentRecord().plan.planned, plannedId))
  if (!exam) return <GonePage title="sitting.question" gone="plannedGone" />
  return (
    <Page title={`sitting.outcome.${outcome}`}>
      <Sitting exam={exam} outcome={outcome} />
    </Page>
  )
}
