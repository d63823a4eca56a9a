import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { AppText } from '@/components/basics/AppText'
import { Toggle } from '@/components/form/Toggle'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { Confirmation } from '@/components/overlays/Confirmation'
import { showToast } from '@/components/overlays/Toasts'
import type { ImportedFile } from '@/domain/csv/importExams'
import { notYetRecorded } from '@/domain/examMatching'
import { record, useRecord } from '@/store/record'
import type { ImportMode } from '@/store/recordStore'
import { space } from '@/theme'
import { withErrorToast } from '../../shared/withErrorToast'
import { excerpt } from '../excerpt'
import { InvalidLines } from './InvalidLines'
import { RowCounts } from './RowCounts'

type Props = { fileName: string; content: ImportedFile; onImported: () => void }

export function ImportChoice({
  fileName,
  content: { exams, invalidRows, ignoredColumns },
  onImported
}: Props) {
  const { t } = useTranslation()
  const live = useRecord((state) => state.exams)
  // While the import is being written, the preview keeps describing the record that it was offered for.
  const [frozen, setFrozen] = useState<typeof live | null>(null)
  const recorded = frozen ?? live
  const knownCount = useMemo(() => exams.length - notYetRecorded(exams, recorded).length, [exams, recorded])
  const [skipKnown, setSkipKnown] = useState(true)
  const [askingToReplace, setAskingToReplace] = useState(false)

  const runImport = async (mode: ImportMode) => {
    setFrozen(recorded)
    const imported = await withErrorToast(record.importExams(exams, mode))
    setAskingToReplace(false)
    if (!imported) return setFrozen(null)
    showToast('success', t('import.done', { count: imported.result }))
    onImported()
  }

  const summary = (
    <View style={styles.summary}>
      <AppText font="rowTitle">{fileName}</AppText>
      <RowCounts valid={exams.length} invalid={invalidRows.length} />
      {knownCount > 0 && (
        <Toggle
          testID="import-skip"
          label={t('import.skip', { count: knownCount })}
          on={skipKnown}
          onChange={setSkipKnown}
        />
      )}
      {ignoredColumns.length > 0 && (
        <AppText color="textSecondary">
          {t('import.ignored', { titles: excerpt(ignoredColumns.join(', '), 600) })}
        </AppText>
      )}
      {invalidRows.length > 0 && <SectionTitle>{t('import.invalidTitle')}</SectionTitle>}
    </View>
  )

  return (
    <>
      <InvalidLines rows={invalidRows}>{summary}</InvalidLines>
      <ActionBar>
        <Button
          testID="import-replace"
          look="tinted"
          label={t('import.replace')}
          preventDoubleTap
          onPress={() => setAskingToReplace(true)}
          style={surfaces.growing}
        />
        <Button
          testID="import-append"
          label={t('import.append')}
          preventDoubleTap
          onPress={() => runImport(skipKnown ? 'appendNew' : 'append')}
          style={surfaces.growing}
        />
      </ActionBar>
      {askingToReplace && (
        <Confirmation
          title={t('import.replaceTitle')}
          acceptLabel={t('import.replace')}
          onAccept={() => runImport('replace')}
          onCancel={() => setAskingToReplace(false)}
        >
          <AppText>
            {t('import.replaceText', {
              recorded: t('common.exams', { count: recorded.length }),
              incoming: t('common.exams', { count: exams.length })
            })}
          </AppText>
        </Confirmation>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  summary: { gap: space.card, paddingTop: space.gutter, paddingBottom: space.medium }
})
