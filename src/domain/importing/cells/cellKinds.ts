import { hasCreditUnit } from './credits'
import { readDate } from './dates'
import { isGrade, readResult } from './results'
import { courseYearNamed, typeNamed } from './spellings'

export const isNumber = (cell: string) => /^\d+(?:[.,]\d+)?$/.test(cell)

export const isFigure = (cell: string) =>
  isNumber(cell) || hasCreditUnit(cell) || readDate(cell) !== undefined

export function isResult(cell: string) {
  const result = readResult(cell)
  return cell !== '' && (result.grade === null || isGrade(result))
}

export const isData = (cell: string) => isFigure(cell) || isResult(cell)

export const isName = (cell: string) =>
  /\p{L}/u.test(cell) && !isData(cell) && !typeNamed(cell) && !courseYearNamed(cell)

export const filledCells = (cells: string[]) => cells.filter(Boolean)

export const looksLikeExam = (cells: string[]) => cells.some(isResult) && cells.some(isName)

/** Tells whether more than half pass the test, and stops as soon as that is known. */
export function mostly<Item>(items: Item[], holds: (item: Item) => unknown) {
  let lead = 0
  for (let index = 0; Math.abs(lead) <= items.length - index && index < items.length; index++)
    lead += holds(items[index]!) ? 1 : -1
  return lead > 0
}

export function preferring<Item>(items: Item[], test: (item: Item) => unknown) {
  const passing = items.filter(test)
  return passing.length > 0 ? passing : items
}
