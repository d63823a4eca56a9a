import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { AppText } from '@/components/basics/AppText'
import { Message } from '@/components/feedback/Message'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { surfaces } from '@/components/layout/surfaces'
import type { PickedFile } from '@/services/fileTypes'
import { pickFileToImport } from '../shared/fileTransfer'
import { ImportChoice } from './components/ImportChoice'
import { useFileReading } from './hooks/useFileReading'

export function ImportPreview({ file, onImported }: { file: PickedFile; onImported: () => void }) {
  const { t } = useTranslation()
  const reading = useFileReading(file)

  switch (reading.stage) {
    case 'reading':
      return (
        <View testID="import-progress" style={surfaces.content}>
          <AppText color="textSecondary">{t('import.reading')}</AppText>
          <ProgressBar value={reading.done} max={reading.total} label={t('import.reading')} />
        </View>
      )
    case 'refused':
      return (
        <ScrollView contentContainerStyle={surfaces.content}>
          <Message
            testID="import-refused"
            picture="document-text-outline"
            title={t('import.refusedTitle')}
            text={reading.message}
          >
            <Button testID="import-pick-again" label={t('import.pickAgain')} onPress={pickFileToImport} />
          </Message>
        </ScrollView>
      )
    case 'ready':
      return <ImportChoice fileName={file.name} content={reading.content} onImported={onImported} />
  }
}
