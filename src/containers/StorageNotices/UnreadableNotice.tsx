import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { Words } from '@/components/basics/Words'
import { Confirmation } from '@/components/overlays/Confirmation'
import type { StorageTrouble } from '@/services/storage/recordStorage'
import { record } from '@/store/record'
import { attempt } from '../shared/attempt'
import { NoticePanel } from './NoticePanel'

export function UnreadableNotice({ parts }: { parts: StorageTrouble['unreadable'] }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const title = parts.map((part) => t(`trouble.unreadable.${part}`)).join('. ')

  async function reset() {
    await attempt(record.resetUnreadable(), t('trouble.resetDone'))
    setAsking(false)
  }

  return (
    <NoticePanel testID="unreadable" tone="error" title={title} text={t('trouble.unreadableText')}>
      <Button look="bare" label={t('trouble.reset')} once onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title={t('trouble.resetTitle')}
          acceptLabel={t('trouble.reset')}
          needsWord
          onAccept={reset}
          onCancel={() => setAsking(false)}
        >
          <Words>{t('trouble.resetText')}</Words>
          <Words font="section">{parts.map((part) => t(`trouble.resetPart.${part}`)).join(', ')}</Words>
        </Confirmation>
      )}
    </NoticePanel>
  )
}
