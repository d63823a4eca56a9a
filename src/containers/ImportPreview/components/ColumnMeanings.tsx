import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/basics/Button'
import { RadioGroup } from '@/components/form/RadioGroup'
import { surfaces } from '@/components/layout/surfaces'
import { Dialog, DialogBody } from '@/components/overlays/Dialog'
import type { ListColumn } from '@/domain/importing/apply/applyAnswers'
import { type Meaning, MEANINGS } from '@/domain/importing/cells/titles'
import { columnsText, columnText, excerpt, ignoredColumns, titleText } from '@/languages/importText'
import { type AnswerProps, columnAnswer } from '../answerProps'
import { Disclosure } from './Disclosure'
import { Panel } from './Panel'

/** Shows what each column was taken for, and lets the student change it. */
export function ColumnMeanings({ list, answers, onAnswer }: AnswerProps) {
  const { t } = useTranslation()
  const [expanded, setExpanded] = useState(false)
  const [asked, setAsked] = useState<ListColumn>()
  const close = () => setAsked(undefined)
  const meaningText = (meaning: Meaning | null) => (meaning ? columnText(t, meaning) : t('import.ignore'))
  const ignored = ignoredColumns(t, list).join(', ')
  const summary = [
    t('import.readAs', {
      columns: columnsText(
        t,
        list.columns.flatMap(({ meaning }) => meaning ?? [])
      )
    }),
    ignored && t('import.ignored', { titles: excerpt(ignored, 200) })
  ]
  const question = asked ? t('import.meaningOf', { title: titleText(t, asked) }) : ''

  return (
    <>
      <Disclosure
        testID="import-columns"
        title={t('import.columns')}
        lines={expanded ? [] : summary}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <Panel testID="import-column-list" tone="page">
          {list.columns.map((column) => (
            <Disclosure
              key={column.index}
              testID={`import-column-${column.index}`}
              title={`${titleText(t, column)} → ${meaningText(column.meaning)}`}
              lines={[excerpt(column.sample, 60)]}
              onPress={() => setAsked(column)}
            />
          ))}
        </Panel>
      )}
      {asked && (
        <Dialog onDismiss={close}>
          <DialogBody
            title={question}
            actions={
              <Button
                testID="confirm-cancel"
                look="bare"
                label={t('common.cancel')}
                onPress={close}
                style={surfaces.growing}
              />
            }
          >
            <RadioGroup<Meaning | 'ignored'>
              label={question}
              choices={([...MEANINGS, 'ignored'] as const).map((value) => ({
                value,
                label: meaningText(value === 'ignored' ? null : value),
                testID: `meaning-${value}`
              }))}
              selected={asked.meaning ?? 'ignored'}
              onChoose={(value) => {
                close()
                onAnswer(columnAnswer(answers, asked.index, value === 'ignored' ? null : value))
              }}
              choiceStyle={styles.choice}
            />
          </DialogBody>
        </Dialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  choice: { minWidth: '40%' }
})
