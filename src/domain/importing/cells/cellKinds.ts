// What a cell or a line looks like by itself, before the columns' meanings are known.
import { readDate } from './dates'
import { isGrade, readResult } from './results'
import { courseYearNamed, typeNamed } from './spellings'

export const isNumber = (cell: string) => /^\d+(?:[.,]\d+)?$/.test(cell)

export const isFigure = (cell: string) => isNumber(cell) || readDate(cell) !== undefined

/** A grade, or a word for a pass or a failure. */
export function isResult(cell: string) {
  const result = readResult(cell)
  return cell !== '' && (result.grade === null || isGrade(result))
}

export const isData = (cell: string) => isFigure(cell) || isResult(cell)

export const isName = (cell: string) =>
  /\p{L}/u.test(cell) && !isData(cell) && !typeNamed(cell) && !courseYearNamed(cell)

export const filledCells = (cells: string[]) => cells.filter(Boolean)

export const looksLikeExam = (cells: string[]) => cells.some(isResult) && cells.some(isName)

export const mostly = <Item>(items: Item[], holds: (item: Item) => unknown) =>
  items.filter(holds).length * 2 > items.length
