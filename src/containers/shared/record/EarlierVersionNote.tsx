import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { isEmptyRecord } from '@/services/storage/backupFile'
import { MAX_VERSIONS } from '@/services/storage/earlierVersions'
import { useRecord } from '@/store/record'

/** Says whether the record that a restore or Replace all is about to replace stays on the device. */
export function EarlierVersionNote() {
  const { t } = useTranslation()
  const { versions, canKeepVersion } = useRecord((state) => state.storageStatus)
  if (useRecord(isEmptyRecord)) return null
  const kept = versions.length < MAX_VERSIONS ? 'versions.kept' : 'versions.keptOverOldest'
  return (
    <AppText testID="version-note" color={canKeepVersion ? 'textSecondary' : 'warning'}>
      {t(canKeepVersion ? kept : 'versions.notKept')}
    </AppText>
  )
}

/** Says that a deletion leaves the earlier versions alone, if there are any. */
export function VersionsStayNote() {
  const { t } = useTranslation()
  const count = useRecord((state) => state.storageStatus.versions.length)
  return count > 0 && <AppText testID="versions-stay">{t('versions.stay', { count })}</AppText>
}
