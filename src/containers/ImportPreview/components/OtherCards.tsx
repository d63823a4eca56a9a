import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { InvalidRow, NotPassedRow } from '@/domain/importing/apply/examRow'
import type { PlanObstacle } from '@/domain/importing/compare/planChange'
import { useTranslation } from '@/hooks/useTranslation'
import { allowedTexts, invalidLineText, rawText } from '@/languages/importText'
import { colors, radii, space } from '@/theme'
import type { RowActions } from '../hooks/useRowChoices'
import { RowCard } from './RowCard'

type InvalidProps = { row: InvalidRow; list: ParsedList; onEdit: (row: InvalidRow) => void }

export const InvalidCard = memo(function InvalidCard({ row, list, onEdit }: InvalidProps) {
  const { t } = useTranslation()
  const allowed = allowedTexts(row, list.missing).join(' ')
  return (
    <Tappable
      testID="import-invalid-row"
      accessibilityHint={t('import.rowHint')}
      preventDoubleTap
      onPress={() => onEdit(row)}
      style={styles.invalid}
    >
      <AppText font="control" color="error">
        {invalidLineText(row, list.separator)}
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
})

type NotPassedProps = {
  row: NotPassedRow
  isLeftOut: boolean
  canLeaveOut: boolean
  obstacle?: PlanObstacle
  actions: RowActions
}

export const NotPassedCard = memo(function NotPassedCard({
  row,
  isLeftOut,
  canLeaveOut,
  obstacle,
  actions
}: NotPassedProps) {
  const { t } = useTranslation()
  const details = [
    row.credits && t('common.credits', { count: row.credits }),
    obstacle && t(`import.obstacle.${obstacle}`)
  ]
  const onToggle = isLeftOut || (canLeaveOut && !obstacle) ? () => actions.toggleLeftOut(row.line) : undefined
  return (
    <RowCard testID="import-not-passed-row" name={row.name} isLeftOut={isLeftOut} onToggle={onToggle}>
      <AppText font="rowTitle">{row.name}</AppText>
      <AppText font="meta" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </RowCard>
  )
})

const styles = StyleSheet.create({
  invalid: {
    gap: space.tight,
    padding: space.medium,
    borderRadius: radii.row,
    backgroundColor: colors.errorPanel
  }
})
