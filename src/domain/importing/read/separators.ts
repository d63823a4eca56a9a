import { filledCells, isData, isName, isResult } from '../cells/cellKinds'
import { CREDIT_UNIT } from '../cells/credits'
import { claimOf } from '../cells/titles'
import { type Separator, SEPARATORS, splitLine } from './splitRows'

export const TOP_LINES = 60
/** Beyond this, a line's text does not help to tell what the line is. */
export const TELLING_LENGTH = 2000

export const splitsOf = (line: string) =>
  SEPARATORS.filter((separator) => line.includes(separator)).map((separator) => ({
    separator,
    cells: splitLine(line, separator).map((cell) => cell.replace(/^["*]+|["*]{1,3}$/g, ''))
  }))

/** The separator that makes exams of the most lines wins. A comma comes last, as names and decimals hold it too. */
export function likeliestSeparator(topLines: string[]) {
  const splits = topLines
    .flatMap(splitsOf)
    .filter(({ cells }) => filledCells(cells).length > 1 && cells.some(isData))
  const counts = SEPARATORS.map((separator) => splits.filter((split) => split.separator === separator).length)
  return SEPARATORS[counts.lastIndexOf(Math.max(...counts))]!
}

/** A bullet, a unit or a label says more than a value's position does, and so does a value within a name. */
const SELF_EXPLAINING = new RegExp(
  String.raw`^\s*(?:[^\w\s"'|,;\u00c0-\u017f\ufeff]{1,3} |\d+[.)] |\d\d? [-–] )|\d ?(?:${CREDIT_UNIT})\b|\b(?:${CREDIT_UNIT}|voto):? ?\d|\(\d+\)`,
  'i'
)
const MAY_HOLD_GRADE = /(?:^|[^\d/.,-]|\D,)(?:1[89]|2\d|30)(?![.,]?\d|\/\d\d\/| ?cfu)/i
const HOLDS_VALUE = /\d\/\d\d\/\d|\d\/30|^00? /

/** A card, or a table that was folded for a phone, has lines such as `Peso in crediti⇥12`. */
const isLabelledValue = (cells: string[]) =>
  cells.some(
    (cell, index) =>
      /^(?:result|credits)$/.test(claimOf(cell)?.column ?? '') && isData(cells[index + 1] ?? '')
  )

type Split = { line: string; cells: string[] }

/** Without titles, a separator may be a note's punctuation. Only plain rows, all of one shape, make a table. */
function areRegular(rows: Split[], separator: Separator) {
  const isPlain = ({ line, cells }: Split) =>
    !SELF_EXPLAINING.test(line) &&
    (separator !== ',' || cells.some(isName)) &&
    !cells.some((cell) => isName(cell) && HOLDS_VALUE.test(cell))
  const unquoted = rows.filter(({ line }) => !line.includes('"')).map(({ cells }) => cells)
  const [first = ['']] = unquoted
  const isColumn = (index: number) =>
    unquoted.every((cells) => cells.length === first.length && isResult(cells[index]!))
  return rows.length > 0 && rows.every(isPlain) && first.some((_, index) => isColumn(index))
}

/** In a table, most lines with a result have it in a cell of its own. `width` is the header's, if there is one. */
export function isTable(lines: string[], separator: Separator, width?: number) {
  const all = lines.map((line) => ({
    line,
    cells: splitsOf(line).find((split) => split.separator === separator)?.cells ?? []
  }))
  const labelled = all.filter(({ cells }) => isLabelledValue(cells))
  const isRow = ({ cells }: Split) =>
    cells.length >= (width ?? Infinity) || (filledCells(cells).length > 1 && cells.some(isResult))
  const rows = all.filter((split) => isRow(split) && !labelled.includes(split))
  const isFolded = labelled.length > 1 && labelled.length * 5 >= rows.length
  if (isFolded || (!width && !areRegular(rows, separator))) return false
  return rows.length >= all.filter((split) => !rows.includes(split) && MAY_HOLD_GRADE.test(split.line)).length
}

export const topLinesOf = (text: string) =>
  (text.slice(0, TOP_LINES * TELLING_LENGTH).match(/[^\r\n]+/g) ?? [])
    .filter((line) => /[^\s,;|]/.test(line))
    .slice(0, 3 * TOP_LINES)
    .map((line) => line.slice(0, TELLING_LENGTH))
