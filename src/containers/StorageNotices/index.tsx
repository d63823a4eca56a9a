import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { useRecord } from '@/store/record'
import { DamageNotice } from './DamageNotice'
import { UnreadableNotice } from './UnreadableNotice'

/** Says what went wrong with stored data, if anything did. */
export function StorageNotices() {
  const { t } = useTranslation()
  const { unreadable, rescued, damaged, awaitsCopy } = useRecord((state) => state.storageStatus)
  // Several tabs have them, and only the one in sight needs them drawn.
  if (!useIsFocused()) return null
  return (
    <>
      {unreadable.length > 0 && <UnreadableNotice unreadable={unreadable} rescued={rescued} />}
      {awaitsCopy && (
        <NoticePanel
          testID="copy-unreadable"
          tone="warning"
          title={t('storage.copyTitle')}
          text={t('storage.copyText')}
        />
      )}
      {damaged.map((part) => (
        <DamageNotice key={part} part={part} />
      ))}
    </>
  )
}
