// Lines among a table's that lack its separator.
import type { TableRow } from '../splitRows'
import { LONGEST_LINE, readLines } from './lines'
import { looseRows } from './looseRows'
import { mayBeResult } from './values'

/** Reads each such row by its shape, by itself, as it need not follow the order of the table or of the others. */
export function withStrayLines(rows: TableRow[]): TableRow[] {
  const strays = rows.filter(
    ({ cells, raw }) => raw.length <= LONGEST_LINE && cells.every((cell, place) => place === 0 || !cell)
  )
  const found = readLines(strays)
    .filter(({ role, values }) => role === 'exam' && values.length > 0)
    .flatMap((line) => looseRows([{ names: line.name ? [line] : [], details: [line] }]))
  if (found.length === 0) return rows
  const byLine = new Map(found.map((row) => [row.line, row]))
  return rows.map((row) => {
    const stray = byLine.get(row.line)
    // With empty cells after it the line may be only a name, such as `Laboratorio 20`, unless it is a whole exam.
    const isStray = stray && (row.cells.length === 1 || (stray.cells.result && stray.cells.credits))
    return isStray ? { ...row, loose: stray.cells, isStarred: stray.isStarred } : row
  })
}

/** How many of these lines hold something that can be a result. */
export const countResultLines = (lines: string[]) =>
  readLines(lines.map((raw, line) => ({ line, raw }))).filter(
    ({ role, values }) => role === 'exam' && values.some(mayBeResult)
  ).length
