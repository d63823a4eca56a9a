import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { showToast } from '@/components/overlays/Toasts'
import { ChangePrompt } from '@/containers/shared/record/ChangePrompt'
import { dated, exportText } from '@/containers/shared/record/fileTransfer'
import { DESTINATIONS } from '@/services/files'
import type { RecordPart } from '@/services/storage/formats'
import { record } from '@/store/record'

export function DamageNotice({ part }: { part: RecordPart }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const rawExports = DESTINATIONS.map((destination) => ({
    label: t(`storage.exportRaw.${destination}`),
    onPress: () =>
      record.readDamagedTexts(part).then(
        (texts) => exportText(dated(`${part}-raw`), 'txt', texts.join('\n'), destination),
        () => showToast('error', t('export.failed'))
      )
  }))

  return (
    <>
      <NoticePanel
        testID={`damaged-${part}`}
        title={t(`storage.damaged.${part}`)}
        text={t('storage.damagedText')}
        actions={[...rawExports, { label: t('storage.discard'), onPress: () => setAsking(true) }]}
      />
      {asking && (
        <ChangePrompt
          title={t('storage.discardTitle')}
          text={t('storage.discardText')}
          acceptLabel={t('storage.discard')}
          change={() => record.discardDamaged(part)}
          doneText={t('storage.discarded')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
