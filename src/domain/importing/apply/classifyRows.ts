import { nameKey } from '../../exams/examMatching'
import { nameSchema } from '../../exams/examSchema'
import { type Answers, questionOn } from '../answers'
import { filledCells, isData, isFigure, isNumber, isResult, mostly } from '../cells/cellKinds'
import { withoutCode } from '../cells/courseCode'
import { isHeading, isLabel, isTotal } from '../cells/headings'
import { qualifiesGrade } from '../cells/remarks'
import { readResult } from '../cells/results'
import { courseYearNamed } from '../cells/spellings'
import type { Layout } from '../guess/guessColumns'
import type { Table } from '../read/tableFromText'
import { doubtNamesakes, examsWithParts, repeatsOf } from './doubleCounts'
import { applyResultWords, doubtTableRows } from './doubts'
import { hasResult, type ListRow, textsOf } from './rowTexts'
import { applyYearHeadings } from './yearHeadings'

const withoutBullet = (name: string) => name.replace(/^(?:[-–—•·*+]|\d{1,3}[.)]) +(?=\S)/, '')

/** A subtotal may be called only by its year, as in `1° anno;15;26`. */
const isYearTotal = (name: string, date: string) => !date && /anno/i.test(name) && !!courseYearNamed(name)

/** Tells exams from headings, totals and exams that are not passed yet. A row keeps its `doubt` until it is checked. */
export function classifyRows(table: Table, layout: Layout, answers: Answers) {
  const { edits, checks } = answers
  const all = table.rows.map((row): ListRow => ({ ...row, texts: textsOf(row, layout) }))
  if (table.isExport) return { passed: all, notPassed: [], skipped: table.skipped, questions: [] }
  if (!table.isLoose) doubtTableRows(all, layout, table.titles.length > 0, answers)
  const { indexOf } = layout
  const firstExamLine = table.rows.find(({ cells }) => cells.some(isData))?.line ?? 0

  function isNoExam({ line, cells, textCells, texts: { name, date, result } }: ListRow) {
    if (table.isLoose || textCells || edits?.has(line)) return false
    // A remark in another column does not make an exam of a total.
    if (isTotal(isLabel(name) ? [name, date] : cells) || isYearTotal(name, date)) return true
    const filled = filledCells(cells)
    const isAboveExams = table.titles.length === 0 && line < firstExamLine
    if (filled.length > 1) return !filled.some(isData) && (!name || isAboveExams)
    if (!name) return !isResult(result)
    // A name alone is an exam still to take, unless two signs say that it stands outside the table.
    const isOutside =
      [cells.length === 1, indexOf.credits !== undefined, isAboveExams].filter(Boolean).length > 1
    return (
      isHeading(name) || qualifiesGrade(name) || (isOutside && (isAboveExams || withoutCode(name) === name))
    )
  }

  /** In `Fisica;27` a cell was left out, and the grade slipped under the credits. */
  const hasStrayResult = ({ cells, textCells, texts: { credits } }: ListRow) =>
    !textCells &&
    isResult(credits) &&
    readResult(credits).kind !== 'notPassed' &&
    (cells.length <= indexOf.result! || !isNumber(credits))

  const isNotPassed = (row: ListRow) =>
    indexOf.result !== undefined &&
    (checks?.get(row.line) === 'notPassed' || (!hasResult(row) && !edits?.get(row.line)?.resultKind)) &&
    nameSchema.isValidSync(row.texts.name) &&
    !hasStrayResult(row) &&
    !row.cells.slice(layout.width).some(isFigure)

  const dropped = new Set(all.filter(isNoExam))
  const headings = [...table.skipped, ...dropped].sort((a, b) => a.line - b.line)
  const rows = all.filter((row) => !dropped.has(row))
  applyYearHeadings(rows, headings)
  const questions = applyResultWords(rows, answers)
  const parts = examsWithParts(rows, answers.parts)
  for (const row of parts.uncounted) dropped.add(row)

  const names = filledCells(rows.map(({ texts }) => withoutBullet(texts.name)))
  const hasCodes = mostly(names, (name) => withoutCode(name) !== name)
  const nameOf = hasCodes ? (cell: string) => withoutCode(withoutBullet(cell)) : withoutBullet
  const attempts = new Set(rows.filter((row) => !dropped.has(row) && isNotPassed(row)))
  const passes = rows.filter((row) => !dropped.has(row) && !attempts.has(row))
  const keyOf = ({ texts }: ListRow) => nameKey(nameOf(texts.name))
  const repeats = repeatsOf(passes, keyOf)
  questions.push(...questionOn('parts', parts.gradedTwice), ...questionOn('repeats', [...repeats]))
  if (answers.repeats === 'once') for (const row of repeats) dropped.add(row)
  const distinct = passes.filter((row) => !repeats.has(row))
  if (!table.hasOwnTitles) doubtNamesakes(distinct, !table.isLoose)
  for (const row of checks ? rows : []) {
    if (checks?.has(row.line)) row.doubt = undefined
    if (checks?.get(row.line) === 'outOfAverage') row.texts.in_average = '0'
  }

  const passed = passes.filter((row) => !dropped.has(row))
  const seen = new Set(attempts.size > 0 ? passed.filter(({ doubt }) => !doubt).map(keyOf) : [])
  for (const row of attempts) {
    // A failed attempt at an exam that the list names again says nothing new.
    if (seen.has(keyOf(row)) && !row.doubt) dropped.add(row)
    else if (!row.doubt) seen.add(keyOf(row))
  }
  const notPassed = [...attempts].filter((row) => !dropped.has(row))
  for (const { texts } of rows) texts.name = nameOf(texts.name)
  return { passed, notPassed, skipped: [...table.skipped, ...dropped], questions }
}
