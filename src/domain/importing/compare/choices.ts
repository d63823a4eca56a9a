import { type ComparedRow, typedColumns } from './compareRows'

export type ImportMode = 'append' | 'replace'

/** For a row that may be a recorded exam, the first two say that it is, and the last that it is another. */
export const DECISIONS = ['skip', 'update', 'add'] as const
export type Decision = (typeof DECISIONS)[number]

export const PLAN_ANSWERS = ['same', 'another'] as const
export type PlanAnswer = (typeof PLAN_ANSWERS)[number]

/** The student's choices for single rows are kept by line. */
export type RowChoices = {
  leftOut: ReadonlySet<number>
  decisions: ReadonlyMap<number, Decision>
  /** These say whether a row is the exam to take that it resembles. */
  planAnswers: ReadonlyMap<number, PlanAnswer>
  addsToPlan: boolean
}

export const NO_CHOICES: RowChoices = {
  leftOut: new Set(),
  decisions: new Map(),
  planAnswers: new Map(),
  addsToPlan: false
}

export function decisionOn(row: ComparedRow, { decisions }: RowChoices): Decision | undefined {
  const chosen = decisions.get(row.line)
  if (row.status === 'new') return row.wasRefused && chosen !== 'add' ? 'skip' : 'add'
  if (chosen || row.status === 'unsure') return chosen
  // A date for an exam that has none replaces nothing.
  if (row.recorded.dateUnknown && row.differences.join() === 'date') return 'update'
  // What the student typed in the preview is meant to be stored.
  return typedColumns(row).some((column) => row.differences.includes(column)) ? 'update' : 'skip'
}

export const withAnswer = <Answer>(
  answers: ReadonlyMap<number, Answer>,
  rows: readonly { line: number }[],
  answer: Answer
): ReadonlyMap<number, Answer> => new Map([...answers, ...rows.map(({ line }) => [line, answer] as const)])
