import { useTranslation } from 'react-i18next'
import { LinkRow } from '@/components/basics/LinkRow'

export function WhatIfRow() {
  const { t } = useTranslation()
  return (
    <LinkRow
      testID="open-what-if"
      icon="flask-outline"
      title={t('whatIf.title')}
      detail={t('whatIf.about')}
      to="WhatIf"
    />
  )
}
