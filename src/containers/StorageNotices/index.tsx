import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { useRecord } from '@/store/record'
import { DamageNotice } from './DamageNotice'
import { DivergedNotice } from './DivergedNotice'
import { UnreadableNotice } from './UnreadableNotice'

export function StorageNotices() {
  const { t } = useTranslation()
  const { unreadable, rescued, damaged, awaitsCopy, versions } = useRecord((state) => state.storageStatus)
  const [latest] = versions
  // Every tab includes the notices, and only the focused one needs to render them.
  if (!useIsFocused()) return null
  return (
    <>
      {unreadable.length > 0 && <UnreadableNotice unreadable={unreadable} rescued={rescued} />}
      {awaitsCopy && (
        <NoticePanel testID="copy-unreadable" title={t('storage.copyTitle')} text={t('storage.copyText')} />
      )}
      {latest?.reason === 'diverged' && !latest.isDismissed && <DivergedNotice version={latest} />}
      {damaged.map((part) => (
        <DamageNotice key={part} part={part} />
      ))}
    </>
  )
}
