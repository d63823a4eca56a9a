import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { InvalidRow, NotPassedRow, WaitingRow } from '@/domain/importing/apply/examRow'
import type { ListState } from '@/domain/importing/apply/listState'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'

export type PreviewRow = ComparedRow | WaitingRow | InvalidRow | NotPassedRow

/** Rows that fail only until a question is answered are not wrong, and a hopeless list gets one message. */
export function faultyRows({ invalid, hasOwnTitles, missing }: ParsedList, state: ListState) {
  const failsAnyway = hasOwnTitles && missing.length > 0
  return state === 'hopeless' || (state === 'asking' && !failsAnyway) ? [] : invalid
}

/** What needs the student comes first, so that it is not lost under a long list. */
export function rowGroups(
  list: ParsedList,
  state: ListState,
  rows: ComparedRow[],
  maybePlanned: Set<number>
) {
  const withStatus = (wanted: ComparedRow['status']) => rows.filter(({ status }) => status === wanted)
  const isAsked = ({ line }: PreviewRow) => maybePlanned.has(line)
  const isNotAsked = (row: PreviewRow) => !isAsked(row)
  const fresh = rows.filter((row) => row.status === 'new' && !row.wasRefused)
  const notPassed = state === 'hopeless' ? [] : list.notPassed
  const groups = [
    { name: 'invalid', members: faultyRows(list, state) },
    { name: 'unfilled', members: list.waiting },
    { name: 'unsure', members: withStatus('unsure') },
    { name: 'maybePlanned', members: [...fresh, ...notPassed].filter(isAsked) },
    { name: 'refused', members: rows.filter((row) => row.status === 'new' && row.wasRefused) },
    { name: 'new', members: fresh.filter(isNotAsked) },
    { name: 'changed', members: withStatus('changed') },
    { name: 'same', members: withStatus('same') },
    { name: 'notPassed', members: notPassed.filter(isNotAsked) }
  ] as const
  return { groups, all: groups.flatMap(({ members }): PreviewRow[] => members) }
}

export type RowGroup = ReturnType<typeof rowGroups>['groups'][number]
