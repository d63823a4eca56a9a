import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { MessagePage } from '@/components/feedback/Message'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { surfaces } from '@/components/layout/Boxes'
import { SubtitleContext, TitleBar } from '@/components/layout/TitleBar'
import { RestorePreview } from '@/containers/Restore'
import { pickFileFor } from '@/containers/shared/record/fileTransfer'
import { ImportError } from '@/domain/importing/importError'
import type { Progress } from '@/domain/importing/parseList'
import { importErrorText } from '@/languages/importText'
import type { ImportSource } from '@/store/pickedFile'
import { ListPreview } from './components/ListPreview'
import { useFileReading } from './hooks/useFileReading'
import { useListAnswers } from './hooks/useListAnswers'
import { useListReading } from './hooks/useListReading'

type Props = { file: ImportSource }

export function ImportPreview({ file }: Props) {
  const { t } = useTranslation()
  const reading = useFileReading(file)
  if (reading.stage === 'list') return <ListReader file={file} text={reading.text} />
  if (reading.stage !== 'backup')
    return <NoList file={file} error={reading.stage === 'refused' && reading.error} />
  return (
    // A backup is of all the degrees.
    <SubtitleContext value={undefined}>
      <TitleBar title={t('restore.open')} />
      <RestorePreview reading={reading} />
    </SubtitleContext>
  )
}

function ListReader({ file, text }: Props & { text: string }) {
  const answering = useListAnswers()
  const { list, error, progress, isStale } = useListReading(text, answering.answers)
  if (!list) return <NoList file={file} error={error} progress={progress} />
  return <ListPreview {...answering} fileName={file.name} list={list} isStale={isStale} />
}

function NoList({ file, error, progress }: Props & { error: unknown; progress?: Progress }) {
  const { t } = useTranslation()
  return (
    <>
      <TitleBar title={t(file.isBackup ? 'restore.open' : 'import.title')} />
      {error ? (
        <Refusal file={file} error={error} />
      ) : (
        <View testID="import-progress" style={surfaces.content}>
          <AppText color="textSecondary">{t('import.reading')}</AppText>
          <ProgressBar value={progress?.done ?? 0} max={progress?.total ?? 1} label={t('import.reading')} />
        </View>
      )}
    </>
  )
}

function Refusal({ file: { isPasted }, error }: Props & { error: unknown }) {
  const { t } = useTranslation()
  const { goBack, dispatch } = useNavigation()
  const text = error instanceof ImportError ? importErrorText(t, error.details) : t('import.unreadable')
  const paste = () => dispatch(StackActions.replace('PasteList'))
  const pickAgain = () => pickFileFor('import')
  return (
    <MessagePage
      testID="import-refused"
      picture="document-text-outline"
      title={t('import.refusedTitle')}
      text={text}
    >
      {isPasted && <Button testID="import-edit-text" label={t('paste.edit')} onPress={goBack} />}
      {!isPasted && <Button testID="import-paste" label={t('paste.title')} onPress={paste} />}
      {!isPasted && (
        <Button testID="import-pick-again" look="tinted" label={t('import.pickAgain')} onPress={pickAgain} />
      )}
    </MessagePage>
  )
}
