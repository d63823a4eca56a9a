import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { DeleteButton } from '@/components/basics/Button'
import { LinkRow, LinkRows } from '@/components/basics/LinkRow'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Stack } from '@/components/layout/Boxes'
import { ChangePrompt } from '@/containers/shared/record/ChangePrompt'
import { dateText } from '@/languages/dates'
import { type EarlierVersion, MAX_VERSIONS } from '@/services/storage/earlierVersions'
import { record, useRecord } from '@/store/record'

export function EarlierVersions() {
  const { t } = useTranslation()
  const { versions, canKeepVersion } = useRecord((state) => state.storageStatus)
  return (
    <Stack gap="tiles">
      <SectionTitle>{t('versions.title')}</SectionTitle>
      <AppText color="textSecondary">{t('versions.about', { max: MAX_VERSIONS })}</AppText>
      {versions.length === 0 ? (
        <AppText testID="no-versions">{t(canKeepVersion ? 'versions.none' : 'versions.unavailable')}</AppText>
      ) : (
        <LinkRows>
          {versions.map((version) => (
            <VersionRow key={version.key} version={version} />
          ))}
        </LinkRows>
      )}
    </Stack>
  )
}

function VersionRow({ version }: { version: EarlierVersion }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const [asking, setAsking] = useState(false)
  const date = dateText(t, new Date(version.replacedAt), 'D MMM YYYY, HH:mm')
  const title = `${date} · ${t('common.exams', { count: version.examCount })}`
  const label = t('versions.delete', { title })
  return (
    <>
      <LinkRow
        testID="earlier-version"
        title={title}
        detail={t(`versions.reason.${version.reason}`)}
        onPress={() => navigate('EarlierVersion', { versionKey: version.key })}
        action={<DeleteButton testID="version-delete" label={label} onPress={() => setAsking(true)} />}
      />
      {asking && (
        <ChangePrompt
          title={t('versions.deleteTitle')}
          text={t('versions.deleteText')}
          change={() => record.deleteVersion(version.key)}
          doneText={t('versions.deleted')}
          onClose={() => setAsking(false)}
        >
          <AppText font="control">{title}</AppText>
        </ChangePrompt>
      )}
    </>
  )
}
