import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { useSingleFlight } from '@/components/basics/useSingleFlight'
import { Words } from '@/components/basics/Words'
import { Message } from '@/components/feedback/Message'
import { Meter } from '@/components/feedback/Meter'
import { surfaces } from '@/components/layout/surfaces'
import type { PickedFile } from '@/services/fileTypes'
import { pickFileToImport } from '../shared/fileTransfer'
import { ImportChoice } from './components/ImportChoice'
import { useFileReading } from './hooks/useFileReading'

export function ImportPreview({ file, onImported }: { file: PickedFile; onImported: () => void }) {
  const { t } = useTranslation()
  const reading = useFileReading(file)
  const pickAgain = useSingleFlight(pickFileToImport)

  switch (reading.stage) {
    case 'reading':
      return (
        <View testID="import-progress" style={surfaces.content}>
          <Words color="textSecondary">{t('import.reading')}</Words>
          <Meter value={reading.done} max={reading.total} label={t('import.reading')} />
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
            <Button testID="import-pick-again" label={t('import.pickAgain')} onPress={pickAgain} />
          </Message>
        </ScrollView>
      )
    case 'ready':
      return <ImportChoice fileName={file.name} content={reading.content} onImported={onImported} />
  }
}
