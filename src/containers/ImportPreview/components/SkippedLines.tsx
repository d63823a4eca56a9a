import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Disclosure } from '@/components/basics/ListItem'
import { Panel } from '@/components/layout/Boxes'
import { ShowMore } from '@/containers/shared/exams/ExamLists'
import type { TextLine } from '@/domain/importing/read/splitRows'
import { rawText } from '@/languages/importText'

export function SkippedLines({ lines }: { lines: TextLine[] }) {
  const { t } = useTranslation()
  const [expanded, setExpanded] = useState(false)
  return (
    <>
      <Disclosure
        testID="import-skipped"
        title={t('import.skipped', { count: lines.length })}
        detail={t('import.skippedHint')}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <Panel testID="import-skipped-lines" tone="page">
          <ShowMore exams={lines}>
            {({ line, raw }) => (
              <Caption key={line}>{t('import.line', { line, reason: rawText(raw) })}</Caption>
            )}
          </ShowMore>
        </Panel>
      )}
    </>
  )
}
