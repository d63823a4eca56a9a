import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { ExamSummary } from '@/containers/shared/exams/ExamSummary'
import { MAX_ATTEMPTS } from '@/domain/exams/attempt'
import type { Exam } from '@/domain/exams/exam'
import type { Decision } from '@/domain/importing/compare/choices'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'
import type { Link } from '@/domain/saving/link'
import type { SavingProblem } from '@/domain/saving/saveExam'
import { spokenExam } from '@/languages/examText'
import { columnText, valueText } from '@/languages/importText'
import { recordedWords } from '@/languages/plannedText'
import type { CardProps } from './cardProps'
import { Decisions } from './RowAnswers'
import { RowCard } from './RowCard'

type Props = CardProps<ComparedRow> & {
  decision?: Decision
  hasChosen: boolean
  link?: Link
  /** This is the exam with what the link gives it, such as staying out of the means. */
  linkedExam?: Exam
  problem?: SavingProblem
}

/** How the row stands to the record. */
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

export function ValidCard({ row, decision, hasChosen, link, linkedExam, problem, children, ...card }: Props) {
  const { isLeftOut, actions, onEdit } = card
  const { t } = useTranslation()
  const { line, status } = row
  const exam = (decision === 'add' && linkedExam) || row.exam
  const remarks = remarksOn(t, row)
  const isFolded = status === 'same' && !hasChosen

  return (
    <RowCard
      testID="import-row"
      name={exam.name}
      summary={<ExamSummary exam={exam} />}
      spoken={spokenExam(t, exam)}
      staysOnPage={isFolded}
      onPress={() => (isFolded ? actions.decide([row], 'skip') : onEdit(row))}
      isLeftOut={isLeftOut}
      onToggle={() => actions.toggleLeftOut(line)}
    >
      {remarks.length > 0 && (
        <AppText testID="import-remark" font="meta" color="warning">
          {remarks.join('\n')}
        </AppText>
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
      {link && (
        <AppText testID="import-taken" font="meta" color="textSecondary">
          {linkText(t, link)}
        </AppText>
      )}
      {problem && (
        <AppText testID="import-problem" font="meta" color="error">
          {t(`recordError.${problem}`, { attempts: MAX_ATTEMPTS })}
        </AppText>
      )}
    </RowCard>
  )
}
