import type { CalendarDay } from '../../../calendarDay'
import { isResult } from '../../cells/cellKinds'
import type { Grid } from '../copiedTables'
import { readLines } from './lines'
import { looseRows } from './looseRows'

/** Reads each such row by its shape, by itself, as it need not follow the order of the table or of the others. */
export function withStrayLines(grid: Grid, today: CalendarDay): Grid {
  const hasTitles = grid.titles.length > 0
  const strays = grid.rows.filter(
    ({ cells }) => cells.every((cell, index) => index === 0 || !cell) || (!hasTitles && !cells.some(isResult))
  )
  const found = readLines(strays)
    .filter(({ role, values }) => role === 'exam' && values.length > 0)
    .flatMap((line) =>
      looseRows([{ names: line.name ? [line] : [], details: [line], above: [], below: [] }], today)
    )
  const byLine = new Map(found.map((row) => [row.line, row]))
  const rows = grid.rows.map((row) => {
    const { textCells, doubt, isStarred } = byLine.get(row.line) ?? {}
    // With other cells after it the line may be only a name, such as `Laboratorio 20`, unless it is a whole exam.
    const isStray = textCells && (row.cells.length === 1 || (textCells.result && textCells.credits))
    return isStray ? { ...row, textCells, doubt, isStarred } : row
  })
  return { ...grid, rows }
}
