import type { Attempt } from '../../exams/attempt'
import type { Exam, ExamDetails } from '../../exams/exam'
import { cellText, type Column, COLUMNS, EXAM_FIELDS, fingerprint } from '../../exams/examFields'
import { areSimilar } from '../../exams/examMatching'
import { groupBy } from '../../groupBy'
import { memoize } from '../../memoize'
import type { PlannedExam } from '../../planned/plannedExam'
import type { ValidRow } from '../apply/examRow'
import { examKey, pairUp, SHARED_WORD } from './matching'

/** `sameName` may be a retake, a correction or a module, and `otherName` an exam that the student renamed. */
type Resemblance = 'sameName' | 'otherName'

/** `namesake` is another exam of that name, such as a second module, for which no row stands. */
type Match = { recorded: Exam; differences: Column[]; namesake?: Exam }

export type ComparedRow = ValidRow &
  (
    | { status: 'new'; namesake?: Exam; wasRefused: boolean }
    | ({ status: 'same' | 'changed' } & Match)
    | ({ status: 'unsure'; doubt: Resemblance } & Match)
  )

export const typedColumns = ({ edit = {} }: ValidRow): Column[] =>
  (Object.keys(edit) as (keyof ExamDetails)[]).map((field) => EXAM_FIELDS[field].column)

/** An empty cell and a value that was filled in are not given. A result gives its lode too. */
export const givenColumns = memoize((row: ValidRow) => {
  const typed = typedColumns(row)
  const isGiven = (column: Column) => column === 'lode' || row.texts[column] !== '' || typed.includes(column)
  const unknown = row.exam.dateUnknown ? ['date', 'date_unknown'] : ['date_unknown']
  return COLUMNS.filter((column) => isGiven(column) && !unknown.includes(column))
})

type Remembered = ExamDetails & Pick<Exam, 'importedAs'>

type Likeness = {
  /** A row must share these columns with an exam. Null means that it gives too little to be compared so. */
  columns: (given: Column[]) => Column[] | null
  names: (exam: Remembered) => string[]
  fit?: (row: ValidRow, exam: Remembered) => boolean
  doubt?: Resemblance
  /** The sign is too weak, unless other rows show that the list was imported before. */
  needsOtherMatches?: boolean
}

const namesOf = memoize((exam: Remembered) =>
  exam.importedAs && exam.importedAs !== exam.name ? [{ name: exam.importedAs }, exam] : [exam]
)
const sameName = memoize((exam: Remembered) => namesOf(exam).map(examKey))
const sharedWord = SHARED_WORD.map((keysOf) => (exam: Remembered) => namesOf(exam).flatMap(keysOf))
const hasSimilarName = (row: ValidRow, exam: Remembered) =>
  namesOf(exam).some((named) => areSimilar(named, row.exam))
const anyName = () => ['']
const score = (given: Column[]) => given.filter((column) => column === 'credits' || column === 'result')
const dated = (columns: (given: Column[]) => Column[]) => (given: Column[]) =>
  given.includes('date') ? ['date' as const, ...columns(given)] : null

/** The closest likeness comes first. */
const LIKENESSES: Likeness[] = [
  { names: sameName, columns: (given) => given },
  { names: sameName, columns: (given) => given.filter((column) => column !== 'name') },
  { names: sameName, columns: dated(score) },
  { names: sameName, columns: dated(() => ['result']) },
  { names: sameName, columns: dated(() => []) },
  { names: sameName, columns: score },
  { names: sameName, columns: () => [], doubt: 'sameName' },
  ...[
    ...[...sharedWord, anyName].map((names) => ({ names, columns: dated(score) })),
    ...sharedWord.map((names) => ({ names, columns: score })),
    ...sharedWord.map((names) => ({ names, columns: dated(() => []) })),
    ...sharedWord.map((names) => ({ names, columns: () => [], fit: hasSimilarName })),
    // Where either side has no date, nothing else is left of an exam that goes by quite another name.
    {
      names: (exam: Remembered) => ('id' in exam && !exam.dateUnknown ? [] : ['']),
      columns: (given: Column[]) => (given.includes('date') ? score(given) : null),
      needsOtherMatches: true
    },
    {
      names: (exam: Remembered) => ('id' in exam && exam.importedAs ? [] : ['']),
      columns: (given: Column[]) => (given.includes('date') ? null : score(given)),
      needsOtherMatches: true
    }
  ].map((likeness) => ({ ...likeness, doubt: 'otherName' as const }))
]

const listed = memoize((row: ValidRow): Remembered => ({ ...row.exam, importedAs: row.listedName }))

/** Rows that give more columns come first, as their matches are closer. */
const groupsOf = (rows: readonly ValidRow[]) =>
  [...groupBy(rows, (row) => givenColumns(row).join()).values()]
    .map((members) => ({ given: givenColumns(members[0]!), members }))
    .sort((a, b) => b.given.length - a.given.length)

/** The student's own name for an exam stays, unless they type another. */
const differencesOf = (row: ValidRow, exam: Exam) =>
  givenColumns(row).filter(
    (column) =>
      (column !== 'name' || row.edit?.name !== undefined) &&
      (cellText(exam, column) !== cellText(row.exam, column) || (column === 'date' && exam.dateUnknown))
  )

/** A portal may still list a grade that the student has noted as refused. */
function refusedAmong(rows: readonly ValidRow[], recorded: readonly Exam[], planned: readonly PlannedExam[]) {
  const keysOf = (exam: Exam | PlannedExam, { grade, date, outcome }: Attempt) =>
    grade === null || outcome === 'part' ? [] : [date, ''].map((day) => [examKey(exam), grade, day].join())
  const refusals = new Set(
    [...recorded, ...planned].flatMap(
      (exam) => exam.attempts?.flatMap((attempt) => keysOf(exam, attempt)) ?? []
    )
  )
  if (refusals.size === 0) return new Set<ValidRow>()
  // The same grade may have been accepted later.
  for (const key of recorded.flatMap((exam) => keysOf(exam, exam))) refusals.delete(key)
  const dayOf = (row: ValidRow) => (givenColumns(row).includes('date') ? row.exam.date : '')
  return new Set(rows.filter((row) => refusals.has([examKey(row.exam), row.exam.grade, dayOf(row)].join())))
}

/** In the fourth step, rows are matched with recorded exams one for one, so twins within a list are kept. */
export function compareRows(
  rows: readonly ValidRow[],
  recorded: readonly Exam[],
  planned: readonly PlannedExam[] = []
): ComparedRow[] {
  const refused = refusedAmong(rows, recorded, planned)
  const asNew = (row: ValidRow, namesake?: Exam): ComparedRow => ({
    ...row,
    status: 'new',
    namesake,
    wasRefused: refused.has(row)
  })
  if (recorded.length === 0) return rows.map((row) => asNew(row))
  const matches = new Map<ValidRow, { exam: Exam; doubt?: Resemblance }>()
  const free = new Set(recorded)
  const groups = groupsOf(rows.filter((row) => !refused.has(row)))

  for (const { columns, names, fit, doubt, needsOtherMatches } of LIKENESSES) {
    if (free.size === 0 || (needsOtherMatches && matches.size === 0)) continue
    for (const { given, members } of groups) {
      const shared = columns(given)
      if (!shared) continue
      const keysOf = (exam: Remembered) => {
        const values = fingerprint(exam, shared)
        return names(exam).map((name) => values + name)
      }
      const unmatched = members.filter((row) => !matches.has(row))
      for (const [row, exam] of pairUp(unmatched, free, (row) => keysOf(listed(row)), keysOf, fit))
        matches.set(row, { exam, doubt })
    }
  }

  const namesakes = new Map(recorded.map((exam) => [examKey(exam), exam]))
  const unmatched = new Map([...free].map((exam) => [examKey(exam), exam]))
  return rows.map((row) => {
    const { exam, doubt } = matches.get(row) ?? {}
    if (!exam) return asNew(row, namesakes.get(examKey(row.exam)))
    const match = {
      ...row,
      recorded: exam,
      differences: differencesOf(row, exam),
      namesake: unmatched.get(examKey(exam))
    }
    if (doubt) return { ...match, status: 'unsure', doubt }
    return { ...match, status: match.differences.length > 0 ? 'changed' : 'same' }
  })
}
