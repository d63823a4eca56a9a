import { useTranslation } from 'react-i18next'
import { LinkRow, RowDetail } from '@/components/basics/LinkRow'

export function WhatIfRow({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  return (
    <LinkRow testID="open-what-if" icon="flask-outline" title={t('whatIf.title')} onPress={onOpen}>
      <RowDetail>{t('whatIf.about')}</RowDetail>
    </LinkRow>
  )
}
