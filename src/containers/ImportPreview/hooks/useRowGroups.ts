import { useState } from 'react'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { CheckRow, InvalidRow, NotPassedRow, WaitingRow } from '@/domain/importing/apply/examRow'
import type { ListState } from '@/domain/importing/apply/listState'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'
import type { PlanQuestion } from '@/domain/importing/compare/linkPasses'

export type PreviewRow = ComparedRow | WaitingRow | InvalidRow | NotPassedRow | CheckRow

/** Rows that fail only until a question is answered are not wrong, and a hopeless list gets one message. */
export function faultyRows({ invalid, hasOwnTitles, missing }: ParsedList, state: ListState) {
  const failsAnyway = hasOwnTitles && missing.length > 0
  return state === 'hopeless' || (state === 'asking' && !failsAnyway) ? [] : invalid
}

/** What needs the student comes first, so that it is not lost under a long list. */
export function useRowGroups(list: ParsedList, state: ListState, rows: ComparedRow[], asks: PlanQuestion[]) {
  // A row that was asked about stays in its group when it is left out, so that it does not move from under the finger.
  const [asked, setAsked] = useState({ rows, lines: new Set<number>() })
  if (asked.rows !== rows) setAsked({ rows, lines: new Set() })
  else if (asks.some(({ line }) => !asked.lines.has(line)))
    setAsked({ rows, lines: new Set([...asked.lines, ...asks.map(({ line }) => line)]) })

  const withStatus = (wanted: ComparedRow['status']) => rows.filter(({ status }) => status === wanted)
  const isAsked = ({ line }: PreviewRow) => asked.lines.has(line)
  const isNotAsked = (row: PreviewRow) => !isAsked(row)
  const fresh = rows.filter((row) => row.status === 'new' && !row.wasRefused)
  const notPassed = state === 'hopeless' ? [] : list.notPassed
  const groups = [
    { name: 'toCheck', members: list.toCheck },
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

export type RowGroup = ReturnType<typeof useRowGroups>['groups'][number]
