import type { Exam, ExamDetails } from '../../exams/exam'
import { cellText, type Column, fingerprint } from '../../exams/examFields'
import { nameKey } from '../../exams/examMatching'
import { memoize } from '../../memoize'
import type { ValidRow } from '../apply/examRow'
import { withoutCode } from '../cells/courseCode'

export type ComparedRow = ValidRow &
  (
    | { status: 'new'; namesake?: Exam }
    | { status: 'same'; recorded: Exam }
    | { status: 'changed'; recorded: Exam; differences: Column[] }
  )

export const examKey = memoize(({ name }: Pick<ExamDetails, 'name'>) => nameKey(withoutCode(name)))

/** Besides the name, what a row and an exam must share to be a match, the closest first. */
function closeness(given: Column[]): Column[][] {
  const score = given.filter((column) => column === 'credits' || column === 'result')
  return [
    given,
    given.filter((column) => column !== 'name'),
    ['date', ...score],
    ['date', 'result'],
    ['date'],
    score
  ]
}

/** The fourth step: rows are matched with recorded exams one for one, so twins within a list are kept. */
export function compareRows(
  rows: readonly ValidRow[],
  given: Column[],
  recorded: readonly Exam[]
): ComparedRow[] {
  if (recorded.length === 0) return rows.map((row) => ({ ...row, status: 'new' }))
  const namesakes = new Map(recorded.map((exam) => [examKey(exam), exam]))
  const matches = new Map<ValidRow, Exam>()
  const unmatched = new Set(recorded)
  let waiting = rows.filter(({ exam }) => namesakes.has(examKey(exam)))

  for (const columns of closeness(given)) {
    if (waiting.length === 0) break
    const keyOf = (exam: ExamDetails) => fingerprint(exam, columns) + examKey(exam)
    const groups = new Map<string, Exam[]>()
    for (const exam of [...unmatched].reverse()) {
      const key = keyOf(exam)
      if (!groups.get(key)?.push(exam)) groups.set(key, [exam])
    }
    for (const row of waiting) {
      const exam = groups.get(keyOf(row.exam))?.pop()
      if (exam && unmatched.delete(exam)) matches.set(row, exam)
    }
    waiting = waiting.filter((row) => !matches.has(row))
  }

  return rows.map((row) => {
    const exam = matches.get(row)
    if (!exam) return { ...row, status: 'new', namesake: namesakes.get(examKey(row.exam)) }
    const differences = given.filter(
      (column) => column !== 'name' && cellText(exam, column) !== cellText(row.exam, column)
    )
    return differences.length > 0
      ? { ...row, status: 'changed', recorded: exam, differences }
      : { ...row, status: 'same', recorded: exam }
  })
}
