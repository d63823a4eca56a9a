import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { ExamSummary } from '@/containers/shared/exams/ExamSummary'
import { limitWords } from '@/containers/shared/record/withErrorToast'
import type { Decision } from '@/domain/importing/compare/choices'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'
import type { LinkedPass } from '@/domain/importing/compare/linkPasses'
import type { Link } from '@/domain/saving/link'
import { spokenExam } from '@/languages/examText'
import { columnText, valueText } from '@/languages/importText'
import { recordedWords } from '@/languages/plannedText'
import { Decisions } from './RowAnswers'
import { type CardProps, RowCard } from './RowCard'

type Props = CardProps<ComparedRow> & Partial<LinkedPass> & { decision?: Decision; hasChosen: boolean }

function remarksOn(t: TFunction, row: ComparedRow) {
  if (row.status === 'new')
    return row.namesake && !row.wasRefused ? [t('import.namesake', recordedWords(t, row.namesake))] : []
  // A result's text shows its lode.
  const columns = new Set(row.differences.map((column) => (column === 'lode' ? 'result' : column)))
  const differences = [...columns].map((column) =>
    t('import.difference', {
      column: columnText(t, column),
      recorded: valueText(t, row.recorded, column),
      incoming: valueText(t, row.exam, column)
    })
  )
  if (row.namesake && differences.length > 0)
    differences.push(t('import.otherModule', recordedWords(t, row.namesake)))
  return row.status === 'unsure'
    ? [t(`import.unsure.${row.doubt}`, recordedWords(t, row.recorded)), ...differences]
    : differences
}

const linkText = (t: TFunction, { planned, creditsLeft: count }: Link) =>
  count ? t('import.module', { name: planned?.name, count }) : t('import.takesPlace', { name: planned?.name })

export function ValidCard({ decision, hasChosen, link, linkedExam, problem, children, ...card }: Props) {
  const { row, actions } = card
  const { t } = useTranslation()
  const { status } = row
  const exam = (decision === 'add' && linkedExam) || row.exam
  const remarks = remarksOn(t, row)
  const isFolded = status === 'same' && !hasChosen

  return (
    <RowCard
      {...card}
      testID="import-row"
      name={exam.name}
      summary={<ExamSummary exam={exam} />}
      spoken={spokenExam(t, exam)}
      onPress={isFolded ? () => actions.decide([row], 'skip') : undefined}
    >
      {remarks.length > 0 && (
        <Caption testID="import-remark" color="warning">
          {remarks.join('\n')}
        </Caption>
      )}
      {(row.status !== 'new' || row.wasRefused) && !isFolded && (
        <Decisions
          label={exam.name}
          isUnsure={status === 'unsure'}
          canUpdate={row.status !== 'new' && row.differences.length > 0}
          selected={decision}
          onChoose={(value) => actions.decide([row], value)}
        />
      )}
      {children}
      {link && <Caption testID="import-taken">{linkText(t, link)}</Caption>}
      {problem && (
        <Caption testID="import-problem" color="error">
          {t(`recordError.${problem}`, limitWords(t))}
        </Caption>
      )}
    </RowCard>
  )
}
