import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { ChangePrompt } from '@/containers/shared/record/ChangePrompt'
import { joinSentences } from '@/languages/sentence'
import type { StorageStatus } from '@/services/storage/storageStatus'
import { record } from '@/store/record'

export function UnreadableNotice({ unreadable, rescued }: Pick<StorageStatus, 'unreadable' | 'rescued'>) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  // What the snapshot gave is not lost.
  const lostParts = new Set(
    unreadable.map((part) => (rescued.some((kept) => kept === part) ? 'other' : part))
  )

  return (
    <>
      <NoticePanel
        testID="unreadable"
        tone="error"
        title={unreadable.map((part) => t(`storage.unreadable.${part}`)).join('. ')}
        text={joinSentences(rescued.length > 0 && t('storage.rescued'), t('storage.unreadableText'))}
        actions={[{ label: t('storage.reset'), onPress: () => setAsking(true) }]}
      />
      {asking && (
        <ChangePrompt
          title={t('storage.resetTitle')}
          needsWord
          change={record.resetUnreadable}
          doneText={t('storage.resetDone')}
          onClose={() => setAsking(false)}
        >
          <AppText>{t('storage.resetText')}</AppText>
          <AppText font="section">
            {[...lostParts].map((part) => t(`storage.resetPart.${part}`)).join(', ')}
          </AppText>
          {rescued.length > 0 && <AppText>{t('storage.resetKeeps')}</AppText>}
        </ChangePrompt>
      )}
    </>
  )
}
