import { useState } from 'react'
import { Button } from '@/components/basics/Button'
import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { useTranslation } from '@/hooks/useTranslation'
import type { StorageStatus } from '@/services/storage/recordStorage'
import { record } from '@/store/record'
import { withErrorToast } from '../shared/withErrorToast'
import { NoticePanel } from './NoticePanel'

export function UnreadableNotice({ parts }: { parts: StorageStatus['unreadable'] }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const title = parts.map((part) => t(`storage.unreadable.${part}`)).join('. ')

  async function reset() {
    await withErrorToast(record.resetUnreadable(), t('storage.resetDone'))
    setAsking(false)
  }

  return (
    <NoticePanel testID="unreadable" tone="error" title={title} text={t('storage.unreadableText')}>
      <Button look="bare" label={t('storage.reset')} preventDoubleTap onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title={t('storage.resetTitle')}
          acceptLabel={t('storage.reset')}
          needsWord
          onAccept={reset}
          onCancel={() => setAsking(false)}
        >
          <AppText>{t('storage.resetText')}</AppText>
          <AppText font="section">{parts.map((part) => t(`storage.resetPart.${part}`)).join(', ')}</AppText>
        </Confirmation>
      )}
    </NoticePanel>
  )
}
