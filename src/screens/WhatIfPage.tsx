import { Page } from '@/components/layout/Page'
import { WhatIf } from '@/containers/WhatIf'

export const WhatIfPage = () => (
  <Page hasCards>
    <WhatIf />
  </Page>
)
