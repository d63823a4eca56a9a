// Lines among a table's that lack its separator.
import type { TableRow } from '../splitRows'
import { LONGEST_LINE, readLines } from './lines'
import { looseRows } from './looseRows'
import { mayBeResult } from './values'

/** Reads each such row by its shape, by itself, as it need not follow the order of the table or of the others. */
export function withStrayLines(rows: TableRow[]): TableRow[] {
  const strays = rows.filter(({ cells, raw }) => cells.length === 1 && raw.length <= LONGEST_LINE)
  const found = readLines(strays)
    .filter(({ role, values }) => role === 'exam' && values.length > 0)
    .flatMap((line) => looseRows([{ names: line.name ? [line] : [], details: [line] }]))
  if (found.length === 0) return rows
  const byLine = new Map(found.map((row) => [row.line, row]))
  return rows.map((row) => {
    const stray = byLine.get(row.line)
    return stray ? { ...row, loose: stray.cells, isStarred: stray.isStarred } : row
  })
}

/** How many of these lines hold something that can be a result. */
export const countResultLines = (lines: string[]) =>
  readLines(lines.map((raw, line) => ({ line, raw }))).filter(
    ({ role, values }) => role === 'exam' && values.some(mayBeResult)
  ).length
