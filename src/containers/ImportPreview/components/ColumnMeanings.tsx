import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { LinkRow, LinkRows } from '@/components/basics/LinkRow'
import { Disclosure } from '@/components/basics/ListItem'
import { PickerSheet } from '@/components/form/PickerField'
import { columnAnswer } from '@/domain/importing/answers'
import type { ListColumn } from '@/domain/importing/apply/applyAnswers'
import { type Meaning, MEANINGS } from '@/domain/importing/cells/titles'
import { columnsText, columnText, excerpt, ignoredColumns, titleText } from '@/languages/importText'
import type { AnswerProps } from '../hooks/useListAnswers'

export function ColumnMeanings({ list, answers, onAnswer }: AnswerProps) {
  const { t } = useTranslation()
  const [expanded, setExpanded] = useState(false)
  const [asked, setAsked] = useState<ListColumn>()
  const meaningText = (meaning: Meaning | 'ignored') =>
    meaning === 'ignored' ? t('import.ignore') : columnText(t, meaning)
  const meanings = list.columns.flatMap(({ meaning }) => meaning ?? [])
  const ignored = excerpt(ignoredColumns(t, list).join(', '), 200)

  return (
    <>
      <Disclosure
        testID="import-columns"
        title={t('import.columns')}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      >
        {!expanded && <Caption>{t('import.readAs', { columns: columnsText(t, meanings) })}</Caption>}
        {!expanded && ignored !== '' && <Caption>{t('import.ignored', { titles: ignored })}</Caption>}
      </Disclosure>
      {expanded && (
        <LinkRows testID="import-column-list">
          {list.columns.map((column) => (
            <LinkRow
              key={column.index}
              testID={`import-column-${column.index}`}
              title={`${titleText(t, column)} → ${meaningText(column.meaning ?? 'ignored')}`}
              detail={excerpt(column.sample, 60)}
              onPress={() => setAsked(column)}
            />
          ))}
        </LinkRows>
      )}
      {asked && (
        <PickerSheet
          field="meaning"
          label={t('import.meaningOf', { title: titleText(t, asked) })}
          values={['ignored', ...MEANINGS]}
          labelOf={meaningText}
          selected={asked.meaning ?? 'ignored'}
          onChoose={(meaning) => onAnswer(columnAnswer(answers, asked.index, meaning))}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  )
}
