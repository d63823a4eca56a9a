import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { surfaces } from '@/components/layout/surfaces'
import { pickFileFor } from '@/containers/shared/record/fileTransfer'
import { ImportError } from '@/domain/importing/importError'
import { importErrorText } from '@/languages/importText'

type Props = { error: unknown; isPasted?: boolean; onPaste: () => void; onBack: () => void }

export function ImportErrorMessage({ error, isPasted, onPaste, onBack }: Props) {
  const { t } = useTranslation()
  return (
    <ScrollView contentContainerStyle={surfaces.content}>
      <Message
        testID="import-refused"
        picture="document-text-outline"
        title={t('import.refusedTitle')}
        text={error instanceof ImportError ? importErrorText(t, error.details) : t('import.unreadable')}
      >
        {isPasted ? (
          <Button testID="import-edit-text" label={t('paste.edit')} onPress={onBack} />
        ) : (
          <>
            <Button testID="import-paste" label={t('paste.title')} onPress={onPaste} />
            <Button
              testID="import-pick-again"
              look="tinted"
              label={t('import.pickAgain')}
              onPress={() => pickFileFor('import')}
            />
          </>
        )}
      </Message>
    </ScrollView>
  )
}
