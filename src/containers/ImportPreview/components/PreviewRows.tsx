import { type ReactNode, useMemo } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Toggle } from '@/components/form/Toggle'
import { useRowHeights } from '@/components/lists/useRowHeights'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'
import type { InvalidRow, NotPassedRow, ValidRow } from '@/domain/importing/apply/examRow'
import type { ImportOutcome } from '@/domain/importing/compare/importChange'
import type { RowChoices } from '@/domain/importing/compare/choices'
import { useTranslation } from '@/hooks/useTranslation'
import { largeNumberText } from '@/languages/figures'
import { space, useTextScale } from '@/theme'
import type { RowActions } from '../hooks/useRowChoices'
import { InvalidCard, NotPassedCard } from './OtherCards'
import { ValidCard } from './ValidCard'

type Row = ComparedRow | InvalidRow | NotPassedRow

type Props = {
  list: ParsedList
  rows: ComparedRow[]
  choices: RowChoices
  outcome: ImportOutcome
  actions: RowActions
  onEdit: (row: ValidRow | InvalidRow) => void
  /** Scrolls above the rows. */
  children: ReactNode
}

const lineOf = (row: Row) => String(row.line)

/** What needs the student comes first, so that it is not lost under a long list. */
function groupsOf({ invalid, notPassed, missing }: ParsedList, rows: ComparedRow[]) {
  const lacksColumn = ({ errors }: InvalidRow) =>
    errors.some((error) => missing.some((column) => column === error.column))
  const withStatus = (wanted: ComparedRow['status']) => rows.filter(({ status }) => status === wanted)
  return [
    { group: invalid.some(lacksColumn) ? 'unfilled' : 'invalid', members: invalid },
    { group: 'unsure', members: withStatus('unsure') },
    { group: 'new', members: withStatus('new') },
    { group: 'changed', members: withStatus('changed') },
    { group: 'same', members: withStatus('same') },
    { group: 'notPassed', members: notPassed }
  ] as const
}

export function PreviewRows({ list, rows, choices, outcome, actions, onEdit, children }: Props) {
  const { t } = useTranslation()
  const { getItemLayout, measureRow, measureHeader } = useRowHeights(lineOf, 44 + 38 * useTextScale())
  const groups = useMemo(() => groupsOf(list, rows), [list, rows])
  const data = useMemo(() => groups.flatMap(({ members }): Row[] => members), [groups])

  function headingOver(row: Row) {
    const { group, members } = groups.find((candidate) => candidate.members[0] === row) ?? {}
    if (!group || !members) return null
    return (
      <View testID={`import-group-${group}`} style={styles.heading}>
        <SectionTitle>
          {t('import.groupTitle', {
            group: t(`import.group.${group}`),
            total: largeNumberText(members.length)
          })}
        </SectionTitle>
        {group === 'same' && (
          <AppText font="meta" color="textSecondary">
            {t('import.sameHint')}
          </AppText>
        )}
        {group === 'notPassed' && outcome.plannableCount > 0 && (
          <Toggle
            testID="import-plan"
            label={t('import.addToPlan', { count: outcome.plannableCount })}
            hint={t('import.addToPlanHint')}
            on={choices.addsToPlan}
            onChange={actions.setAddsToPlan}
          />
        )}
      </View>
    )
  }

  function cardOf(row: Row) {
    const isLeftOut = choices.leftOut.has(row.line)
    if ('errors' in row) return <InvalidCard row={row} list={list} onEdit={onEdit} />
    if ('exam' in row)
      return (
        <ValidCard
          row={row}
          isLeftOut={isLeftOut}
          decision={choices.decisions.get(row.line)}
          actions={actions}
          onEdit={onEdit}
        />
      )
    return (
      <NotPassedCard
        row={row}
        isLeftOut={isLeftOut}
        obstacle={outcome.obstacles.get(row.line)}
        canLeaveOut={choices.addsToPlan}
        actions={actions}
      />
    )
  }

  return (
    <FlatList
      testID="import-lines"
      data={data}
      keyExtractor={lineOf}
      getItemLayout={getItemLayout}
      renderItem={({ item }) => (
        <View onLayout={({ nativeEvent }) => measureRow(item, nativeEvent.layout.height)} style={styles.row}>
          {headingOver(item)}
          {cardOf(item)}
        </View>
      )}
      ListHeaderComponent={<View onLayout={measureHeader}>{children}</View>}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.medium },
  row: { paddingBottom: space.small },
  heading: { gap: space.small, paddingTop: space.medium, paddingBottom: space.small }
})
