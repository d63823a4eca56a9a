import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionCard } from '@/components/basics/ActionCard'
import { AppText } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Confirmation } from '@/components/overlays/Confirmation'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { dateText } from '@/languages/dates'
import { type EarlierVersion, MAX_VERSIONS } from '@/services/storage/earlierVersions'
import { record, useRecord } from '@/store/record'
import { space } from '@/theme'

type Props = { onOpen: (key: string) => void }

export function EarlierVersions({ onOpen }: Props) {
  const { t } = useTranslation()
  const { versions, canKeepVersion } = useRecord((state) => state.storageStatus)
  return (
    <View style={styles.list}>
      <SectionTitle>{t('versions.title')}</SectionTitle>
      <AppText color="textSecondary">{t('versions.about', { max: MAX_VERSIONS })}</AppText>
      {versions.length === 0 && (
        <AppText testID="no-versions">{t(canKeepVersion ? 'versions.none' : 'versions.unavailable')}</AppText>
      )}
      {versions.map((version) => (
        <VersionCard key={version.key} version={version} onOpen={onOpen} />
      ))}
    </View>
  )
}

function VersionCard({ version, onOpen }: Props & { version: EarlierVersion }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const date = dateText(t, new Date(version.replacedAt), 'D MMM YYYY, HH:mm')
  const title = `${date} · ${t('common.exams', { count: version.examCount })}`

  async function remove() {
    await withErrorToast(record.deleteVersion(version.key), t('versions.deleted'))
    setAsking(false)
  }

  return (
    <>
      <ActionCard
        testID="earlier-version"
        title={title}
        details={t(`versions.reason.${version.reason}`)}
        onPress={() => onOpen(version.key)}
        action={{
          testID: 'version-delete',
          label: t('versions.delete', { title }),
          icon: 'trash-outline',
          color: 'error',
          onPress: () => setAsking(true)
        }}
      />
      {asking && (
        <Confirmation
          title={t('versions.deleteTitle')}
          acceptLabel={t('common.delete')}
          onAccept={remove}
          onCancel={() => setAsking(false)}
        >
          <AppText font="control">{title}</AppText>
          <AppText>{t('versions.deleteText')}</AppText>
        </Confirmation>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.tiles }
})
