import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { RadioGroup } from '@/components/form/RadioGroup'
import { ExamSummary } from '@/containers/shared/exams/ExamSummary'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'
import { type Decision, DECISIONS } from '@/domain/importing/compare/importChange'
import { spokenExam } from '@/languages/examText'
import { columnText, valueText } from '@/languages/importText'
import type { RowActions } from '../hooks/useRowChoices'
import { RowCard } from './RowCard'

type Props = {
  row: ComparedRow
  isLeftOut: boolean
  decision?: Decision
  actions: RowActions
  onEdit: (row: ComparedRow) => void
}

/** How the row stands to the record. */
function remarksOn(t: TFunction, row: ComparedRow) {
  if (row.status === 'new' && row.namesake) {
    const { namesake } = row
    return [
      t('import.namesake', {
        name: namesake.name,
        date: valueText(t, namesake, 'date'),
        result: valueText(t, namesake, 'result')
      })
    ]
  }
  if (row.status !== 'changed') return []
  // A result's text shows its lode.
  const columns = new Set(row.differences.map((column) => (column === 'lode' ? 'result' : column)))
  return [...columns].map((column) =>
    t('import.difference', {
      column: columnText(t, column),
      recorded: valueText(t, row.recorded, column),
      incoming: valueText(t, row.exam, column)
    })
  )
}

export function ValidCard({ row, isLeftOut, decision, actions, onEdit }: Props) {
  const { t } = useTranslation()
  const { line, exam, status } = row
  const remarks = remarksOn(t, row)
  const showsDecision = status === 'changed' || (status === 'same' && !!decision)
  const decisions = DECISIONS.filter((value) => status === 'changed' || value !== 'update')

  const footer = (remarks.length > 0 || showsDecision) && (
    <>
      {remarks.length > 0 && (
        <AppText testID="import-remark" font="meta" color="warning">
          {remarks.join('\n')}
        </AppText>
      )}
      {showsDecision && (
        <RadioGroup
          label={exam.name}
          choices={decisions.map((value) => ({
            value,
            label: t(`import.decision.${value}`),
            testID: `decide-${value}`
          }))}
          selected={decisions.find((value) => value === decision) ?? 'skip'}
          onChoose={(value) => actions.decide(line, value)}
        />
      )}
    </>
  )

  return (
    <RowCard
      testID="import-row"
      name={exam.name}
      isLeftOut={isLeftOut}
      onToggle={() => actions.toggleLeftOut(line)}
      footer={footer}
    >
      <Tappable
        aria-label={spokenExam(t, exam)}
        accessibilityHint={status === 'same' ? undefined : t('import.rowHint')}
        preventDoubleTap
        onPress={() => (status === 'same' ? actions.decide(line, decision ?? 'skip') : onEdit(row))}
        style={styles.summary}
      >
        <ExamSummary exam={exam} />
      </Tappable>
    </RowCard>
  )
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center' }
})
