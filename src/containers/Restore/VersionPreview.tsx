import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Message } from '@/components/feedback/Message'
import { surfaces } from '@/components/layout/surfaces'
import type { Restorable } from '@/services/storage/earlierVersions'
import { record } from '@/store/record'
import { Comparison } from './Comparison'

export function VersionPreview({ versionKey, onRestored }: { versionKey: string; onRestored: () => void }) {
  const { t } = useTranslation()
  const [version, setVersion] = useState<Restorable | null>()
  useEffect(() => void record.readVersion(versionKey).then(setVersion, () => setVersion(null)), [versionKey])

  if (version === undefined) return null
  if (version === null) {
    return (
      <ScrollView contentContainerStyle={surfaces.content}>
        <Message
          testID="version-unreadable"
          picture="document-text-outline"
          title={t('versions.unreadable')}
          text={t('versions.unreadableText')}
        />
      </ScrollView>
    )
  }
  return <Comparison backup={version} onRestored={onRestored} />
}
