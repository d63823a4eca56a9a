import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { RadioGroup } from '@/components/form/RadioGroup'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'
import { type Decision, DECISIONS } from '@/domain/importing/compare/choices'
import { useTranslation } from '@/hooks/useTranslation'
import { i18n } from '@/languages/i18n'
import { spokenExam } from '@/languages/examText'
import { columnText, valueText } from '@/languages/importText'
import { ExamSummary } from '../../shared/ExamSummary'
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
function remarksOn(row: ComparedRow) {
  if (row.status === 'new' && row.namesake) {
    const { namesake } = row
    return [
      i18n.t('import.namesake', {
        name: namesake.name,
        date: valueText(namesake, 'date'),
        result: valueText(namesake, 'result')
      })
    ]
  }
  if (row.status !== 'changed') return []
  // A result's text shows its lode.
  const columns = new Set(row.differences.map((column) => (column === 'lode' ? 'result' : column)))
  return [...columns].map((column) =>
    i18n.t('import.difference', {
      column: columnText(column),
      recorded: valueText(row.recorded, column),
      incoming: valueText(row.exam, column)
    })
  )
}

export const ValidCard = memo(function ValidCard({ row, isLeftOut, decision, actions, onEdit }: Props) {
  const { t } = useTranslation()
  const { line, exam, status } = row
  const remarks = remarksOn(row)
  const showsDecision = status === 'changed' || status === 'unsure' || (status === 'same' && !!decision)
  const decisions = DECISIONS.filter((value) => status !== 'same' || value !== 'update')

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
          selected={decisions.find((value) => value === decision) ?? (status === 'unsure' ? null : 'skip')}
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
        aria-label={spokenExam(exam)}
        accessibilityHint={status === 'same' ? undefined : t('import.rowHint')}
        preventDoubleTap
        onPress={() => (status === 'same' ? actions.decide(line, decision ?? 'skip') : onEdit(row))}
        style={styles.summary}
      >
        <ExamSummary exam={exam} />
      </Tappable>
    </RowCard>
  )
})

const styles = StyleSheet.create({
  summary: { justifyContent: 'center' }
})
