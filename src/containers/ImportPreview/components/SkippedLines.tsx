import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import type { TextLine } from '@/domain/importing/read/splitRows'
import { rawText } from '@/languages/importText'
import { Disclosure } from './Disclosure'
import { Panel } from './Panel'

const MOST_SHOWN = 200

export function SkippedLines({ lines }: { lines: TextLine[] }) {
  const { t } = useTranslation()
  const [expanded, setExpanded] = useState(false)
  return (
    <>
      <Disclosure
        testID="import-skipped"
        title={t('import.skipped', { count: lines.length })}
        lines={[t('import.skippedHint')]}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <Panel testID="import-skipped-lines" tone="page">
          {lines.slice(0, MOST_SHOWN).map(({ line, raw }) => (
            <AppText key={line} font="meta" color="textSecondary">
              {t('import.line', { line, reason: rawText(raw) })}
            </AppText>
          ))}
          {lines.length > MOST_SHOWN && (
            <AppText font="meta">{t('import.skippedMore', { more: lines.length - MOST_SHOWN })}</AppText>
          )}
        </Panel>
      )}
    </>
  )
}
