import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/surfaces'
import type { CheckAnswer } from '@/domain/importing/answers'
import type { CheckRow } from '@/domain/importing/apply/examRow'
import { draftOfRow } from '@/domain/importing/apply/rowEdits'
import { rawText, readingText } from '@/languages/importText'
import type { CardProps } from './cardProps'
import { RowCard } from './RowCard'

/** The student's own line beside our best reading of it. */
export function CheckCard({ row, isLeftOut, actions, onEdit }: CardProps<CheckRow>) {
  const { t } = useTranslation()
  const { reason, proposal, context } = row.check
  const draft = draftOfRow(row)
  // A pass that lacks something is completed in the editor.
  const isComplete = 'exam' in row || 'waitsFor' in row
  const mayBeExtra = reason === 'pass' && isComplete && draft.resultKind === 'grade' && draft.inAverage
  const answers: CheckAnswer[] = mayBeExtra
    ? ['passed', 'notPassed', 'outOfAverage']
    : ['passed', 'notPassed']
  return (
    <RowCard
      testID="import-check-row"
      name={draft.name}
      summary={
        <>
          <AppText font="meta" color="textSecondary">
            {t('import.line', { line: row.line, reason: `“${rawText(row.raw)}”` })}
          </AppText>
          <AppText font="rowTitle">{readingText(t, draft)}</AppText>
        </>
      }
      onPress={() => onEdit(row)}
      isLeftOut={isLeftOut}
      onToggle={() => actions.toggleLeftOut(row.line)}
    >
      <AppText font="meta" color="warning">
        {t(`import.check.${context && reason === 'pass' ? 'context' : reason}`, {
          text: rawText(context ?? '')
        })}
      </AppText>
      <View style={surfaces.wrappingRow}>
        {answers.map((answer) => (
          <Button
            key={answer}
            testID={`check-${answer}`}
            look={answer === proposal ? 'filled' : 'tinted'}
            label={t(`import.check.${answer}`)}
            onPress={() =>
              answer === 'passed' && !isComplete ? onEdit(row) : actions.check([[row.line, answer]])
            }
            style={surfaces.growing}
          />
        ))}
      </View>
    </RowCard>
  )
}
