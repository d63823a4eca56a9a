import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { useSingleFlight } from '@/components/basics/useSingleFlight'
import { Words } from '@/components/basics/Words'
import { Confirmation } from '@/components/overlays/Confirmation'
import { showToast } from '@/components/overlays/Toasts'
import type { RecordPart } from '@/services/storage/recordStorage'
import { record } from '@/store/record'
import { attempt } from '../shared/attempt'
import { exportText } from '../shared/fileTransfer'
import { NoticePanel } from './NoticePanel'

export function DamageNotice({ part }: { part: RecordPart }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)

  const exportRaw = useSingleFlight(() =>
    record.readDamagedTexts(part).then(
      (texts) => exportText(`${part}-raw`, 'txt', texts.join('\n')),
      () => showToast('error', t('export.failed'))
    )
  )

  async function discard() {
    await attempt(record.discardDamaged(part), t('trouble.discarded'))
    setAsking(false)
  }

  return (
    <NoticePanel
      testID={`damaged-${part}`}
      tone="warning"
      title={t(`trouble.damaged.${part}`)}
      text={t('trouble.damagedText')}
    >
      <Button look="bare" label={t('trouble.exportRaw')} onPress={exportRaw} />
      <Button look="bare" label={t('trouble.discard')} once onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title={t('trouble.discardTitle')}
          acceptLabel={t('trouble.discard')}
          onAccept={discard}
          onCancel={() => setAsking(false)}
        >
          <Words>{t('trouble.discardText')}</Words>
        </Confirmation>
      )}
    </NoticePanel>
  )
}
