import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { Confirmation } from '@/components/overlays/Confirmation'
import { showToast } from '@/components/overlays/Toasts'
import { dated, exportText } from '@/containers/shared/record/fileTransfer'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { DESTINATIONS } from '@/services/files'
import type { Destination } from '@/services/fileTypes'
import type { RecordPart } from '@/services/storage/formats'
import { record } from '@/store/record'

export function DamageNotice({ part }: { part: RecordPart }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)

  const exportRaw = (destination: Destination) =>
    record.readDamagedTexts(part).then(
      (texts) => exportText(dated(`${part}-raw`), 'txt', texts.join('\n'), destination),
      () => showToast('error', t('export.failed'))
    )

  async function discard() {
    await withErrorToast(record.discardDamaged(part), t('storage.discarded'))
    setAsking(false)
  }

  return (
    <NoticePanel
      testID={`damaged-${part}`}
      tone="warning"
      title={t(`storage.damaged.${part}`)}
      text={t('storage.damagedText')}
    >
      {DESTINATIONS.map((destination) => (
        <Button
          key={destination}
          look="bare"
          label={t(`storage.exportRaw.${destination}`)}
          onPress={() => exportRaw(destination)}
        />
      ))}
      <Button look="bare" label={t('storage.discard')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title={t('storage.discardTitle')}
          acceptLabel={t('storage.discard')}
          onAccept={discard}
          onCancel={() => setAsking(false)}
        >
          <AppText>{t('storage.discardText')}</AppText>
        </Confirmation>
      )}
    </NoticePanel>
  )
}
