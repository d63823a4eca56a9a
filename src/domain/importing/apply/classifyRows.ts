import { nameKey } from '../../exams/examMatching'
import { nameSchema } from '../../exams/examSchema'
import type { Answers } from '../answers'
import { filledCells, isData, isFigure, isNumber, isResult, mostly } from '../cells/cellKinds'
import { withoutCode } from '../cells/courseCode'
import { isHeading, isLabel, isTotal } from '../cells/headings'
import { isGrade, readResult } from '../cells/results'
import { courseYearNamed, resultNamed } from '../cells/spellings'
import type { Layout } from '../guess/guessColumns'
import type { TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'
import { modulesOf } from './modules'
import { repeatsOf } from './repeats'
import { type ListRow, textsOf } from './rowTexts'

type RowClasses = {
  /** Rows that claim a pass. Each becomes an exam, or waits, or is invalid. */
  passed: ListRow[]
  notPassed: ListRow[]
  /** Passes that a text without a table shows again. They are among `passed` or `skipped`, as the student says. */
  repeats: ListRow[]
  skipped: TextLine[]
  nameOf: (cell: string) => string
}

const unchanged = (name: string) => name

/** A subtotal may be called only by its year, as in `1° anno;15;26`. */
const isYearTotal = (name: string, date: string) => !date && /anno/i.test(name) && !!courseYearNamed(name)

/** A note that is only `rifiutato` may speak of this grade or of an earlier one, so it joins the grade and fails the row. */
function withFailureNote(row: ListRow): ListRow {
  const { result, notes } = row.texts
  const isAtOdds = notes !== '' && resultNamed(notes) === 'notPassed' && isGrade(readResult(result))
  return isAtOdds ? { ...row, texts: { ...row.texts, result: `${result} ${notes}` } } : row
}

/** Tells exams from headings, totals and exams that are not passed yet. */
export function classifyRows(table: Table, layout: Layout, answers: Answers): RowClasses {
  const { mends } = answers
  const all = table.rows.map((row): ListRow => {
    const { line, raw, cells, loose, isStarred } = row
    return { line, raw, cells, loose, isStarred, texts: textsOf(row, layout) }
  })
  if (table.isExport) return { passed: all, notPassed: [], repeats: [], skipped: [], nameOf: unchanged }
  const { placeOf } = layout
  const firstExamLine = table.rows.find(({ cells }) => cells.some(isData))?.line ?? 0

  function isNoExam({ line, cells, loose, texts: { name, date, result } }: ListRow) {
    if (table.isLoose || loose || mends?.has(line)) return false
    // A remark in another column does not make an exam of a total.
    if (isTotal(isLabel(name) ? [name, date] : cells) || isYearTotal(name, date)) return true
    const filled = filledCells(cells)
    const isAboveExams = table.titles.length === 0 && line < firstExamLine
    if (filled.length > 1) return !filled.some(isData) && (!name || isAboveExams)
    if (!name) return !isResult(result)
    // A name alone is an exam still to take, unless two signs say that it stands outside the table.
    const isOutside =
      [cells.length === 1, placeOf.credits !== undefined, isAboveExams].filter(Boolean).length > 1
    return isHeading(name) || (isOutside && (isAboveExams || withoutCode(name) === name))
  }

  const skipped: TextLine[] = []
  const modules = modulesOf(all)
  const rows = all
    .filter((row) => !((modules.has(row) || isNoExam(row)) && skipped.push(row)))
    .map(withFailureNote)
  const names = filledCells(rows.map(({ texts }) => texts.name))
  const nameOf = mostly(names, (name) => withoutCode(name) !== name) ? withoutCode : unchanged

  /** As in `Fisica;27`, where a cell was left out and the grade slipped under the credits. */
  const hasStrayResult = ({ cells, loose, texts: { credits } }: ListRow) =>
    !loose &&
    isResult(credits) &&
    readResult(credits).kind !== 'notPassed' &&
    (cells.length <= placeOf.result! || !isNumber(credits))

  const isNotPassed = (row: ListRow) =>
    placeOf.result !== undefined &&
    readResult(row.texts.result).kind === 'notPassed' &&
    !mends?.get(row.line)?.resultKind &&
    nameSchema.isValidSync(nameOf(row.texts.name)) &&
    !hasStrayResult(row) &&
    !row.cells.slice(layout.width).some(isFigure)
  const attempts = new Set(rows.filter(isNotPassed))
  const passes = rows.filter((row) => !attempts.has(row))
  const repeats = repeatsOf(table.isLoose ? passes : [])
  const passed = passes.filter(
    (row) => !(answers.repeats === 'once' && repeats.has(row) && skipped.push(row))
  )

  const keyOf = ({ texts }: ListRow) => nameKey(nameOf(texts.name))
  const seen = new Set(attempts.size > 0 ? passed.map(keyOf) : [])
  const notPassed: ListRow[] = []
  for (const row of attempts) {
    // A failed attempt at an exam that the list names again says nothing new.
    if (seen.has(keyOf(row))) skipped.push(row)
    else notPassed.push(row)
    seen.add(keyOf(row))
  }
  return { passed, notPassed, repeats: [...repeats], skipped, nameOf }
}
