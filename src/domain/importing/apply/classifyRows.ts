import { nameKey } from '../../exams/examMatching'
import { creditsSchema, nameSchema } from '../../exams/examSchema'
import { readWholeNumber } from '../../text'
import type { FillIn } from '../answers'
import { filledCells, isData, isFigure, isResult } from '../cells/cellKinds'
import { withoutCode } from '../cells/courseCode'
import { isHeading, isTotal } from '../cells/headings'
import { readResult } from '../cells/results'
import type { Layout } from '../guess/guessColumns'
import { cellAt, type TableRow, type TextLine } from '../read/splitRows'
import type { Table } from '../read/tableFromText'

/** `credits` is null where the list gives none that a plan could use. */
export type NotPassedRow = TextLine & { name: string; credits: number | null }

type RowClasses = {
  /** Rows that claim a pass. Each becomes an exam or an invalid row. */
  passed: TableRow[]
  notPassed: NotPassedRow[]
  skipped: TextLine[]
  nameOf: (cell: string) => string
}

const unchanged = (name: string) => name

/** Tells exams from headings, totals and exams that are not passed yet. */
export function classifyRows(table: Table, layout: Layout, fillIn: FillIn = {}): RowClasses {
  if (table.isExport) return { passed: table.rows, notPassed: [], skipped: [], nameOf: unchanged }
  const { placeOf } = layout
  const cell = ({ cells }: TableRow, place?: number) => cellAt(cells, place)
  const firstExamLine = table.rows.find(({ cells }) => cells.some(isData))?.line ?? 0

  function isNoExam(row: TableRow) {
    const filled = filledCells(row.cells)
    const name = cell(row, placeOf.name)
    if (isTotal(row.cells)) return true
    if (filled.length > 1)
      return !filled.some(isData) && (!name || (table.titles.length === 0 && row.line < firstExamLine))
    if (!name) return !isResult(cell(row, placeOf.result))
    // A name alone is an exam still to take, unless it stands outside the table's columns.
    const isOutside =
      row.cells.length === 1 &&
      (placeOf.credits !== undefined || (table.titles.length === 0 && row.line < firstExamLine))
    return isHeading(name) || (isOutside && withoutCode(name) === name)
  }

  const skipped: TextLine[] = []
  const rows = table.rows.filter((row) => !(isNoExam(row) && skipped.push(row)))
  const names = filledCells(rows.map((row) => cell(row, placeOf.name)))
  const nameOf = names.every((name) => withoutCode(name) !== name) ? withoutCode : unchanged

  const isNotPassed = (row: TableRow) =>
    placeOf.result !== undefined &&
    readResult(cell(row, placeOf.result)).kind === 'notPassed' &&
    nameSchema.isValidSync(nameOf(cell(row, placeOf.name))) &&
    !row.cells.slice(layout.width).some(isFigure)
  const waiting = new Set(rows.filter(isNotPassed))
  const passed = rows.filter((row) => !waiting.has(row))

  const keyOf = (row: TableRow) => nameKey(nameOf(cell(row, placeOf.name)))
  const seen = new Set(waiting.size > 0 ? passed.map(keyOf) : [])
  const notPassed: NotPassedRow[] = []
  for (const row of waiting) {
    // A failed attempt at an exam that the list names again says nothing new.
    if (seen.has(keyOf(row))) {
      skipped.push(row)
      continue
    }
    seen.add(keyOf(row))
    const credits =
      placeOf.credits === undefined ? fillIn.credits : readWholeNumber(cell(row, placeOf.credits))
    const name = nameOf(cell(row, placeOf.name))
    notPassed.push({
      line: row.line,
      raw: row.raw,
      name,
      credits: creditsSchema.isValidSync(credits, { strict: true }) ? credits : null
    })
  }
  return { passed, notPassed, skipped, nameOf }
}
