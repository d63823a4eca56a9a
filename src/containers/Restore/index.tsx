import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { surfaces } from '@/components/layout/surfaces'
import { pickFileFor } from '@/containers/shared/record/fileTransfer'
import type { BackupReading } from '@/services/storage/backupFile'
import { Comparison } from './Comparison'

export { VersionPreview } from './VersionPreview'

export function RestorePreview({ reading, onRestored }: { reading: BackupReading; onRestored: () => void }) {
  const { t } = useTranslation()
  if (!reading.error) return <Comparison backup={reading.backup} onRestored={onRestored} />
  return (
    <ScrollView contentContainerStyle={surfaces.content}>
      <Message
        testID="import-refused"
        picture="document-text-outline"
        title={t('restore.refused')}
        text={t(`restore.error.${reading.error}`)}
      >
        <Button
          testID="import-pick-again"
          label={t('restore.pickAgain')}
          onPress={() => pickFileFor('restore')}
        />
      </Message>
    </ScrollView>
  )
}
