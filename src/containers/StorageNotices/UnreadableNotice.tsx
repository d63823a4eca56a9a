import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { Confirmation } from '@/components/overlays/Confirmation'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { StorageStatus } from '@/services/storage/storageStatus'
import { record } from '@/store/record'

export function UnreadableNotice({ unreadable, rescued }: Pick<StorageStatus, 'unreadable' | 'rescued'>) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const title = unreadable.map((part) => t(`storage.unreadable.${part}`)).join('. ')
  const text = [rescued.length > 0 && t('storage.rescued'), t('storage.unreadableText')]
    .filter(Boolean)
    .join(' ')
  // What the snapshot gave is not lost.
  const lostParts = new Set(
    unreadable.map((part) => (rescued.some((kept) => kept === part) ? 'other' : part))
  )

  async function reset() {
    await withErrorToast(record.resetUnreadable(), t('storage.resetDone'))
    setAsking(false)
  }

  return (
    <NoticePanel testID="unreadable" tone="error" title={title} text={text}>
      <Button look="bare" label={t('storage.reset')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title={t('storage.resetTitle')}
          acceptLabel={t('common.delete')}
          needsWord
          onAccept={reset}
          onCancel={() => setAsking(false)}
        >
          <AppText>{t('storage.resetText')}</AppText>
          <AppText font="section">
            {[...lostParts].map((part) => t(`storage.resetPart.${part}`)).join(', ')}
          </AppText>
          {rescued.length > 0 && <AppText>{t('storage.resetKeeps')}</AppText>}
        </Confirmation>
      )}
    </NoticePanel>
  )
}
