import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { ExamLine } from '@/containers/shared/exams/ExamSummary'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { InvalidRow, NotPassedRow, WaitingRow } from '@/domain/importing/apply/examRow'
import type { PlanObstacle } from '@/domain/importing/compare/planChange'
import { dateText } from '@/languages/examText'
import { allowedTexts, invalidLineText, rawText } from '@/languages/importText'
import { colors, radii, space } from '@/theme'
import type { CardProps } from './cardProps'
import { RowCard } from './RowCard'

type InvalidProps = { row: InvalidRow; list: ParsedList; onEdit: (row: InvalidRow) => void }

export function InvalidCard({ row, list, onEdit }: InvalidProps) {
  const { t } = useTranslation()
  const allowed = allowedTexts(t, row, list.missing).join(' ')
  return (
    <Tappable
      testID="import-invalid-row"
      accessibilityHint={t('import.rowHint')}
      preventDoubleTap
      onPress={() => onEdit(row)}
      style={styles.invalid}
    >
      <AppText font="control" color="error">
        {invalidLineText(t, row, list)}
      </AppText>
      {allowed !== '' && (
        <AppText font="meta" color="error">
          {allowed}
        </AppText>
      )}
      <AppText font="meta" color="textSecondary">
        {rawText(row.raw)}
      </AppText>
    </Tappable>
  )
}

export function WaitingCard({ row, isLeftOut, actions, onEdit }: CardProps<WaitingRow>) {
  const { t } = useTranslation()
  const exam = row.candidate
  const credits = exam.credits === null ? t('import.noCredits') : t('common.credits', { count: exam.credits })
  return (
    <RowCard
      testID="import-waiting-row"
      name={exam.name}
      summary={<ExamLine exam={exam} details={`${dateText(t, exam)} · ${credits}`} />}
      onPress={() => onEdit(row)}
      isLeftOut={isLeftOut}
      onToggle={() => actions.toggleLeftOut(row.line)}
    />
  )
}

type NotPassedProps = CardProps<NotPassedRow> & { canLeaveOut: boolean; obstacle?: PlanObstacle }

export function NotPassedCard({
  row,
  isLeftOut,
  canLeaveOut,
  obstacle,
  actions,
  onEdit,
  children
}: NotPassedProps) {
  const { t } = useTranslation()
  const details = [
    row.credits && t('common.credits', { count: row.credits }),
    obstacle && t(`import.obstacle.${obstacle}`)
  ]
  return (
    <RowCard
      testID="import-not-passed-row"
      name={row.name}
      summary={
        <>
          <AppText font="rowTitle">{row.name}</AppText>
          <AppText font="meta" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </>
      }
      onPress={() => onEdit(row)}
      isLeftOut={isLeftOut}
      onToggle={isLeftOut || (canLeaveOut && !obstacle) ? () => actions.toggleLeftOut(row.line) : undefined}
    >
      {children}
    </RowCard>
  )
}

const styles = StyleSheet.create({
  invalid: {
    gap: space.tight,
    padding: space.medium,
    borderRadius: radii.row,
    backgroundColor: colors.errorPanel
  }
})
