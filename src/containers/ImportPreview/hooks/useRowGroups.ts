import { useState } from 'react'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { ListState } from '@/domain/importing/apply/listState'
import type { ComparedRow } from '@/domain/importing/compare/compareRows'
import type { PlanQuestion } from '@/domain/importing/compare/linkPasses'
import { rowGroups } from '../rowGroups'

/** A row that was asked about keeps its place when it is left out, so that it does not move from under the finger. */
export function useRowGroups(
  list: ParsedList,
  state: ListState,
  rows: ComparedRow[],
  questions: PlanQuestion[]
) {
  const [asked, setAsked] = useState({ rows, lines: new Set<number>() })
  if (asked.rows !== rows) setAsked({ rows, lines: new Set() })
  else if (questions.some(({ line }) => !asked.lines.has(line)))
    setAsked({ rows, lines: new Set([...asked.lines, ...questions.map(({ line }) => line)]) })
  return rowGroups(list, state, rows, asked.lines)
}
