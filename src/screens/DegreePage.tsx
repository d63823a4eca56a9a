import { useState } from 'react'
import { Page } from '@/components/layout/Page'
import { DegreeForm } from '@/containers/Degrees'
import { withId } from '@/domain/changes'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function DegreePage({ route }: PageProps<'Degree'>) {
  const [{ degrees }] = useState(currentRecord)
  const degree = withId(degrees, route.params.degreeId)
  if (!degree) return <GonePage title="degrees.title" gone="degreeGone" />
  return (
    <Page hidesSubtitle>
      <DegreeForm degree={degree} degrees={degrees} />
    </Page>
  )
}
