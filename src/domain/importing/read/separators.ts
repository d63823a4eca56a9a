// Tells from a text's first lines what parts its cells, if anything does.
import { filledCells, isData, isName, isResult } from '../cells/cellKinds'
import { CREDIT_UNIT } from '../cells/credits'
import { claimOf } from '../cells/titles'
import { countResultLines } from './looseText/strayLines'
import { type Separator, SEPARATORS, splitLine } from './splitRows'

/** How many lines count as near the top. */
export const TOP_LINES = 60
/** Beyond this, a line's text does not help to tell what the line is. */
export const TELLING_LENGTH = 2000

export const splitsOf = (line: string) =>
  SEPARATORS.filter((separator) => line.includes(separator)).map((separator) => ({
    separator,
    cells: splitLine(line, separator).map((cell) => cell.replace(/^["*]+|["*]{1,3}$/g, ''))
  }))

/** The separator that makes exams of the most lines. A comma comes last, as names and decimals hold it too. */
export function likeliestSeparator(topLines: string[]) {
  const splits = topLines
    .flatMap(splitsOf)
    .filter(({ cells }) => filledCells(cells).length > 1 && cells.some(isData))
  const counts = SEPARATORS.map((separator) => splits.filter((split) => split.separator === separator).length)
  return SEPARATORS[counts.lastIndexOf(Math.max(...counts))]!
}

const HOLDS_VALUE = new RegExp(
  String.raw`\d ?(?:${CREDIT_UNIT})\b|\b(?:${CREDIT_UNIT}|voto):? ?\d|\d/\d\d/\d|\d/30|^00? `,
  'i'
)

/** Without a header, a separator may be a sentence's punctuation, or stand between a card's label and its value. */
function isPlainRow(cells: string[], separator: Separator) {
  const names = cells.filter(isName)
  const hasLabel = cells.some(
    (cell, place) => claimOf(cell)?.column === 'result' && isResult(cells[place + 1] ?? '')
  )
  return !hasLabel && (names.length > 0 || separator !== ',') && !names.some((name) => HOLDS_VALUE.test(name))
}

/** Whether most lines with a result have it in a cell of its own. `width` is the header's, if there is one. */
export function isTable(lines: string[], separator: Separator, width?: number) {
  const others = lines.filter((line) => {
    const cells = splitsOf(line).find((split) => split.separator === separator)?.cells ?? []
    const hasResult = filledCells(cells).length > 1 && cells.some(isResult)
    return width ? !hasResult && cells.length < width : !hasResult || !isPlainRow(cells, separator)
  })
  const rowCount = lines.length - others.length
  if (rowCount > others.length) return true
  return (rowCount > 0 || !!width) && rowCount >= countResultLines(others)
}

export const topLinesOf = (text: string) =>
  (text.slice(0, TOP_LINES * TELLING_LENGTH).match(/[^\r\n]+/g) ?? [])
    .filter((line) => /[^\s,;|]/.test(line))
    .slice(0, 3 * TOP_LINES)
    .map((line) => line.slice(0, TELLING_LENGTH))
