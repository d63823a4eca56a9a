// Copying a web page's table, or keeping several tables in one note, moves cells from under their titles.
import { filledCells, isData, isName, isNumber, isResult, mostly } from '../cells/cellKinds'
import { isHeading, isTotal } from '../cells/headings'
import { claimedColumns, claimOf, fullRowTest } from '../cells/titles'
import { headerColumns } from './header'
import { type Separator, splitLine, type TableRow, type TextLine } from './splitRows'

export type Grid = { titles: string[]; rows: TableRow[]; separator: Separator; skipped: TextLine[] }

const isWide = ({ cells }: TableRow) => filledCells(cells).length > 1

export const filledWidth = (cells: string[]) =>
  cells.reduce((width, cell, index) => (cell ? index + 1 : width), 0)

const joinTitles = (first: string[], second: string[]) => [
  ...first.slice(0, -1),
  `${first.at(-1)} ${second[0]}`.trim(),
  ...second.slice(1)
]

/** A title that wraps carries the titles after it onto a second line, and either line may have been taken for the header. */
function joinWrappedTitles(grid: Grid): Grid {
  const { titles, rows, separator, skipped } = grid
  if (separator !== '\t' || titles.length === 0) return grid
  const [next, ...rest] = rows
  const isShort = mostly(rest.filter(isWide), ({ cells }) => cells.length > titles.length)
  if (!next || !isShort) return grid
  if (isWide(next) && !next.cells.some(isData) && !headerColumns(next.cells)?.has('name'))
    return { ...grid, titles: joinTitles(titles, next.cells), rows: rest }
  const lineAbove = splitLine(skipped.at(-1)?.raw ?? '', separator)
  const joined = joinTitles(lineAbove, titles)
  const gainsTitles = claimedColumns(joined).size > claimedColumns(titles).size
  return lineAbove.length > 1 && !lineAbove.some(isData) && gainsTitles ? { ...grid, titles: joined } : grid
}

/** A line right above the first exam may hold titles that we do not know. As that is a guess, it also counts as skipped. */
function takeUnknownTitles(grid: Grid): Grid {
  const { titles, rows } = grid
  if (titles.length > 0) return grid
  const first = rows.findIndex((row) => isWide(row) && row.cells.some(isData) && !isTotal(row.cells))
  const above = rows[first - 1]?.cells
  if (!above || above.some(isData) || filledCells(above).length < filledCells(rows[first]!.cells).length)
    return grid
  return { ...grid, titles: above, rows: rows.slice(first), skipped: rows.slice(0, first) }
}

/** Columns that were lined up by eye have more tabs after a short cell. A row that lacks a cell is then read as text. */
function withoutPaddingTabs(grid: Grid): Grid {
  if (grid.separator !== '\t') return grid
  const titles = filledCells(grid.titles)
  const wide = grid.rows.filter(isWide)
  const full = wide.filter(
    ({ cells }) => filledCells(cells).length === titles.length && /^[\p{L}\d]/u.test(cells[0]!)
  )
  const widths = new Set([grid.titles, ...full.map(({ cells }) => cells)].map(filledWidth))
  if (widths.size < 2 || full.length * 2 < wide.length) return grid
  const rows = grid.rows.map((row) => {
    const cells = filledCells(row.cells)
    return { ...row, cells: cells.length < titles.length ? [cells.join(' ')] : cells }
  })
  return { ...grid, titles, rows }
}

/** A first column of symbols, such as buttons, may have no title. */
function titleSymbolColumn(grid: Grid): Grid {
  const { titles, rows } = grid
  const startsWithSymbol = ({ cells }: TableRow) => !/[\p{L}\d]/u.test(cells[0]!)
  const isFullRow = fullRowTest(titles)
  const width = filledWidth(titles)
  const overflowing = rows.filter(({ cells }) => cells.length > width && cells.slice(width).some(Boolean))
  const isShifted =
    overflowing.length > 0 &&
    overflowing.every(startsWithSymbol) &&
    mostly(rows.filter(isWide), (row) => startsWithSymbol(row) && !isFullRow(row.cells))
  return titles[0] && isShifted ? { ...grid, titles: ['', ...titles] } : grid
}

/** A row whose line ends after its name continues on the next line. */
function joinBrokenRows(grid: Grid): Grid {
  const { titles, rows } = grid
  const titled = titles.findIndex((title) => claimOf(title)?.column === 'name')
  const width = filledWidth(titles)
  const isFullRow = fullRowTest(titles)

  function joined(row: TableRow, { cells: next }: TableRow) {
    // The line break may stand on either side of the separator that follows the name.
    const cells = row.cells.at(-1) ? row.cells : row.cells.slice(0, -1)
    const name = cells.at(-1) ?? ''
    const index = titled === -1 ? cells.length - 1 : titled
    const isAlone = cells.length === 1
    const stopsAtName = cells.length === index + 1 && cells.length !== width
    if (!(isAlone || stopsAtName) || next.length < 2 || !isName(name) || cells.some(isResult))
      return undefined
    const [before, after] = isAlone ? [next.slice(0, index), next.slice(index)] : [cells.slice(0, -1), next]
    const hasOwnName = titled === -1 ? next.some(isName) : isName(after[0] ?? '') || isName(next[index] ?? '')
    const hasSpareCell = after[0] === '' && before.length + after.length >= titles.length
    const isWhole = hasSpareCell
      ? isHeading(name) || cells !== row.cells
      : isFullRow(next.slice(0, filledWidth(next)))
    if (hasOwnName || isWhole) return undefined
    return [...before, name, ...after.slice(hasSpareCell ? 1 : 0)]
  }

  const result: TableRow[] = []
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index]!
    const next = rows[index + 1]
    const cells = next && joined(row, next)
    result.push(next && cells ? { line: row.line, raw: `${row.raw}\n${next.raw}`, cells } : row)
    if (cells) index++
  }
  return { ...grid, rows: result }
}

/** No list of exams has more, and a broken file may have a million. */
export const MOST_COLUMNS = 60

/** Drops repeated headers. The cells under one with other titles move to the first header's columns. */
function mergeTables(grid: Grid): Grid {
  const titles = [...grid.titles]
  const skipped = [...grid.skipped]
  const rows: TableRow[] = []
  const keyOf = (title: string) => claimOf(title)?.column ?? title
  const firstHeader = filledCells(titles).join()
  let indexes: number[] | undefined

  function targetOf(title: string, own: number) {
    if (title === titles[own]) return own
    const same = titles.indexOf(title)
    const alike = titles.map(keyOf).indexOf(keyOf(title))
    return same !== -1 ? same : alike !== -1 ? alike : titles.push(title) - 1
  }

  for (const row of grid.rows) {
    // Most rows have a number, which is the quickest to find.
    if (!row.cells.some(isNumber) && !row.cells.some(isData) && headerColumns(row.cells)) {
      skipped.push(row)
      const isSame = filledCells(row.cells).join() === firstHeader
      const canMove = titles.length > 0 && titles.length + row.cells.length <= MOST_COLUMNS
      indexes = isSame || !canMove ? undefined : row.cells.map(targetOf)
    } else if (indexes) {
      const cells = [...titles.map(() => ''), ...row.cells.slice(indexes.length)]
      indexes.forEach((index, own) => (cells[index] ||= row.cells[own] ?? ''))
      rows.push({ ...row, cells })
    } else rows.push(row)
  }
  return { ...grid, titles, rows, skipped }
}

const REPAIRS = [
  withoutPaddingTabs,
  joinWrappedTitles,
  takeUnknownTitles,
  mergeTables,
  titleSymbolColumn,
  joinBrokenRows
]

export const repaired = (grid: Grid) => REPAIRS.reduce((current, repair) => repair(current), grid)
