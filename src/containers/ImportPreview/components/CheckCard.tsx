import { useTranslation } from 'react-i18next'
import { AppText, Caption } from '@/components/basics/AppText'
import { Button, ButtonRow } from '@/components/basics/Button'
import type { CheckAnswer } from '@/domain/importing/answers'
import type { CheckRow } from '@/domain/importing/apply/examRow'
import { draftOfRow } from '@/domain/importing/apply/rowEdits'
import { rawText, readingText } from '@/languages/importText'
import { type CardProps, RowCard } from './RowCard'

export function CheckCard(card: CardProps<CheckRow>) {
  const { t } = useTranslation()
  const { row, actions, onEdit } = card
  const { reason, proposal, context } = row.check
  const draft = draftOfRow(row)
  // A pass that lacks something is completed in the editor.
  const isComplete = 'exam' in row || 'waitsFor' in row
  const mayBeExtra = reason === 'pass' && isComplete && draft.resultKind === 'grade' && draft.inAverage
  const answers: CheckAnswer[] = mayBeExtra
    ? ['passed', 'notPassed', 'outOfAverage']
    : ['passed', 'notPassed']
  const choose = (answer: CheckAnswer) =>
    answer === 'passed' && !isComplete ? onEdit(row) : actions.check([[row.line, answer]])
  const summary = (
    <>
      <Caption>{t('import.line', { line: row.line, reason: `“${rawText(row.raw)}”` })}</Caption>
      <AppText font="rowTitle">{readingText(t, draft)}</AppText>
    </>
  )

  return (
    <RowCard {...card} testID="import-check-row" name={draft.name} summary={summary}>
      <Caption color="warning">
        {t(`import.check.${context && reason === 'pass' ? 'context' : reason}`, {
          text: rawText(context ?? '')
        })}
      </Caption>
      <ButtonRow>
        {answers.map((answer) => (
          <Button
            key={answer}
            testID={`check-${answer}`}
            look={answer === proposal ? 'filled' : 'tinted'}
            label={t(`import.check.${answer}`)}
            onPress={() => choose(answer)}
          />
        ))}
      </ButtonRow>
    </RowCard>
  )
}
