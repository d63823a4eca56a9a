import { Page } from '@/components/layout/Page'
import { WhatIf } from '@/containers/WhatIf'
import type { PageProps } from '@/navigators/routes'

export function WhatIfPage({ navigation }: PageProps<'WhatIf'>) {
  return (
    <Page pushed>
      <WhatIf onAdd={() => navigation.navigate('PlannedExam')} onBack={navigation.goBack} />
    </Page>
  )
}
