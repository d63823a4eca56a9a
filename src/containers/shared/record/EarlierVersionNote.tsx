import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { isEmptyRecord } from '@/services/storage/backupFile'
import { MAX_VERSIONS } from '@/services/storage/earlierVersions'
import { useRecord } from '@/store/record'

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

export function VersionsStayNote() {
  const { t } = useTranslation()
  const count = useRecord((state) => state.storageStatus.versions.length)
  return count > 0 && <AppText testID="versions-stay">{t('versions.stay', { count })}</AppText>
}
