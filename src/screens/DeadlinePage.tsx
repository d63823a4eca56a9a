import { useState } from 'react'
import { Page } from '@/components/layout/Page'
import { DeadlineForm } from '@/containers/DeadlineForm'
import { withId } from '@/domain/changes'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function DeadlinePage({ route: { params } }: PageProps<'Deadline'>) {
  const [original] = useState(() => withId(currentRecord().plan.deadlines, params?.deadlineId))
  if (params && !original) return <GonePage title="deadlines.formTitle" gone="deadlineGone" />
  return (
    <Page>
      <DeadlineForm original={original} />
    </Page>
  )
}
