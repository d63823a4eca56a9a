import { useTranslation } from 'react-i18next'
import { AppText, Caption } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { Panel } from '@/components/layout/Boxes'
import { ExamSummary, NameAndDetails } from '@/containers/shared/exams/ExamSummary'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { InvalidRow, NotPassedRow, WaitingRow } from '@/domain/importing/apply/examRow'
import type { PlanObstacle } from '@/domain/importing/compare/planChange'
import { allowedTexts, invalidLineText, rawText } from '@/languages/importText'
import { joinDetails } from '@/languages/sentence'
import { type CardProps, RowCard } from './RowCard'

export function InvalidCard({ row, list, onEdit }: CardProps<InvalidRow> & { list: ParsedList }) {
  const { t } = useTranslation()
  return (
    <Tappable testID="import-invalid-row" accessibilityHint={t('import.rowHint')} onPress={() => onEdit(row)}>
      <Panel tone="errorPanel" gap="tight">
        <RowErrors row={row} list={list} />
      </Panel>
    </Tappable>
  )
}

export function RowErrors({ row, list }: { row: InvalidRow; list: ParsedList }) {
  const { t } = useTranslation()
  const allowed = allowedTexts(t, row, list.missing).join(' ')
  return (
    <>
      <AppText font="control" color="error">
        {invalidLineText(t, row, list)}
      </AppText>
      {allowed !== '' && <Caption color="error">{allowed}</Caption>}
      <Caption>{rawText(row.raw)}</Caption>
    </>
  )
}

export function WaitingCard(card: CardProps<WaitingRow>) {
  const exam = card.row.candidate
  return (
    <RowCard {...card} testID="import-waiting-row" name={exam.name} summary={<ExamSummary exam={exam} />} />
  )
}

type NotPassedProps = CardProps<NotPassedRow> & { addsToPlan: boolean; obstacle?: PlanObstacle }

export function NotPassedCard({ addsToPlan, obstacle, ...card }: NotPassedProps) {
  const { t } = useTranslation()
  const { name, credits } = card.row
  const details = joinDetails(
    !!credits && t('common.credits', { count: credits }),
    obstacle && t(`import.obstacle.${obstacle}`)
  )
  const summary = <NameAndDetails name={name} details={details} />
  const isFixed = !card.isLeftOut && (!addsToPlan || !!obstacle)
  return <RowCard {...card} testID="import-not-passed-row" name={name} summary={summary} isFixed={isFixed} />
}
