// Finds a field's column by what its cells hold. Each finder gives the columns that fit best: several make a question.
import { CREDITS_RANGE, GRADE_RANGE } from '../../exams/exam'
import { readWholeNumber } from '../../text'
import { filledCells, isName, isNumber, isResult, mostly, preferring } from '../cells/cellKinds'
import { isCode } from '../cells/courseCode'
import { hasCreditUnit, readCredits } from '../cells/credits'
import { readDate } from '../cells/dates'
import { isGrade, readResult } from '../cells/results'
import { courseYearNamed, flagNamed, lodeFlagNamed, readType, resultNamed } from '../cells/spellings'

export type ColumnContent = { index: number; title: string; cells: string[]; filled: string[] }

/** Semesters, years and attempts are small numbers too, and seldom reach this. */
const USUAL_CREDITS = 4

const isDense = ({ cells, filled }: ColumnContent) => filled.length * 2 >= cells.length

const isRowNumber = ({ filled }: ColumnContent) =>
  filled.length > 1 && [0, 1].some((first) => filled.every((cell, index) => Number(cell) === first + index))

export const holdsCalendarYears = (cells: string[]) =>
  !cells.some((cell) => courseYearNamed(cell) || (readWholeNumber(cell) ?? 99) <= 6) &&
  mostly(filledCells(cells), (cell) =>
    /^(?:a\.? ?a\.? ?)?(?:\d{4}|\d{2}(?:\d{2})? ?[/–-] ?\d{2}(?:\d{2})?)$/i.test(cell)
  )

/** `Tipo` may head words such as `Scritto` and `Orale`. A column with no word at all says nothing either. */
export const holdsOtherTypes = (cells: string[]) => {
  const filled = filledCells(cells)
  return filled.length === 0 || mostly(filled, (cell) => !readType(cell))
}

export const holdsStatuses = (cells: string[]) => mostly(filledCells(cells), resultNamed)

export const holdsGrades = (cells: string[]) => cells.some((cell) => isGrade(readResult(cell)))

export function findResult(columns: ColumnContent[]) {
  const isPass = (cell: string) => isResult(cell) && readResult(cell).kind !== 'notPassed'
  const fitting = columns.filter(({ filled }) => mostly(filled, isResult) && filled.some(isPass))
  // A column of words alone is more likely a status, and one with "30L" or "idoneo" cannot be the credits.
  const withGrades = preferring(fitting, ({ filled }) => holdsGrades(filled))
  return preferring(withGrades, ({ filled }) => !filled.every(isNumber))
}

export const findDate = (columns: ColumnContent[]) =>
  columns.filter(({ filled }) => mostly(filled, (cell) => readDate(cell)))

export function findName(columns: ColumnContent[]) {
  const fitting = columns.filter(
    (column) =>
      isDense(column) && mostly(column.filled, (cell) => isName(cell) && !isCode(cell) && !flagNamed(cell))
  )
  // The course of study and the session repeat, while a teacher or a note comes after the name.
  return preferring(fitting, ({ filled }) => new Set(filled).size * 2 > filled.length).slice(0, 1)
}

export function findCredits(columns: ColumnContent[]) {
  const withUnit = columns.filter(({ filled }) => mostly(filled, hasCreditUnit))
  if (withUnit.length > 0) return withUnit
  const between = (min: number) => (cell: string) => {
    const credits = isNumber(cell) ? parseInt(cell, 10) : (readCredits(cell) ?? NaN)
    return credits >= min && credits <= CREDITS_RANGE.max
  }
  const fitting = columns.filter(
    (column) => isDense(column) && !isRowNumber(column) && mostly(column.filled, between(CREDITS_RANGE.min))
  )
  const usual = fitting.filter(({ filled }) => mostly(filled, between(USUAL_CREDITS)))
  return usual.length > 0 ? usual : fitting.filter(({ filled }) => filled.some(between(USUAL_CREDITS - 1)))
}

/** Plain small numbers under a title that we do not know could be anything. */
export const findCourseYear = (columns: ColumnContent[]) =>
  columns.filter(
    (column) =>
      isDense(column) &&
      !isRowNumber(column) &&
      column.filled.every((cell) => courseYearNamed(cell)) &&
      (column.title === '' || !column.filled.some(isNumber))
  )

export const findType = (columns: ColumnContent[]) =>
  columns.filter((column) => isDense(column) && mostly(column.filled, readType))

/** A yes beside some grades and not beside others could say whether they count. */
export function holdsFlags(cells: string[], results: string[]) {
  const isFlag = (cell: string) => !cell || flagNamed(cell)
  if (!cells.every(isFlag)) return false
  const graded = cells.filter((_, row) => isGrade(readResult(results[row]!)))
  return new Set(graded.map((cell) => cell && flagNamed(cell))).size > 1
}

/** Every yes of a lode column stands beside a 30. Under a title such as "Done", that would be chance. */
export const findLode = (columns: ColumnContent[], results: string[]) =>
  columns.filter(({ title, cells, filled }) => {
    const marked = results.filter((_, row) => lodeFlagNamed(cells[row] ?? '') === 'yes')
    // A column that says 1 on every row may as well be the course year.
    const isPlausible = title ? /lod|laud|hono/i.test(title) : marked.length < cells.length
    return (
      isPlausible &&
      filled.every(lodeFlagNamed) &&
      marked.length > 0 &&
      marked.every((result) => readResult(result).grade === GRADE_RANGE.max)
    )
  })
