import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { surfaces } from '@/components/layout/surfaces'
import { SubtitleContext, TitleBar } from '@/components/layout/TitleBar'
import { RestorePreview } from '@/containers/Restore'
import type { Progress } from '@/domain/importing/parseList'
import type { ImportSource } from '@/store/pickedFile'
import { ImportErrorMessage } from './components/ImportErrorMessage'
import { ListPreview } from './components/ListPreview'
import { useFileReading } from './hooks/useFileReading'
import { useListAnswers } from './hooks/useListAnswers'
import { useListReading } from './hooks/useListReading'

type Props = {
  file: ImportSource
  /** Gets the id of an exam that was added or updated, if there is one. */
  onImported: (examId?: string) => void
  onRestored: () => void
  onPaste: () => void
  onBack: () => void
}

export function ImportPreview(props: Props) {
  const { t } = useTranslation()
  const reading = useFileReading(props.file)
  if (reading.stage === 'list') return <ListReader {...props} text={reading.text} />
  if (reading.stage !== 'backup')
    return <NoList {...props} error={reading.stage === 'refused' ? reading.error : undefined} />
  return (
    <>
      {/* A backup is of all the degrees. */}
      <SubtitleContext value={undefined}>
        <TitleBar title={t('restore.open')} onBack={props.onBack} />
      </SubtitleContext>
      <RestorePreview reading={reading} onRestored={props.onRestored} />
    </>
  )
}

function ListReader({ text, ...props }: Props & { text: string }) {
  const answering = useListAnswers()
  const { list, error, progress, isStale } = useListReading(text, answering.answers)
  if (!list) return <NoList {...props} error={error} progress={progress} />
  const fileName = props.file.isPasted ? undefined : props.file.name
  return <ListPreview {...props} {...answering} fileName={fileName} list={list} isStale={isStale} />
}

/** The page while the list is being read, or after it was refused. */
function NoList({ file, error, progress, onPaste, onBack }: Props & { error: unknown; progress?: Progress }) {
  const { t } = useTranslation()
  return (
    <>
      <TitleBar title={t(file.isBackup ? 'restore.open' : 'import.title')} onBack={onBack} />
      {error ? (
        <ImportErrorMessage error={error} isPasted={file.isPasted} onPaste={onPaste} onBack={onBack} />
      ) : (
        <View testID="import-progress" style={surfaces.content}>
          <AppText color="textSecondary">{t('import.reading')}</AppText>
          <ProgressBar value={progress?.done ?? 0} max={progress?.total ?? 1} label={t('import.reading')} />
        </View>
      )}
    </>
  )
}
