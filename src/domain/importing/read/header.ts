import { filledCells, isData, isFigure, isName, isResult, looksLikeExam } from '../cells/cellKinds'
import { CREDIT_UNIT } from '../cells/credits'
import { isTotal } from '../cells/headings'
import { countResultLines } from './looseText/strayLines'
import { countLineEnds, type Separator, SEPARATORS, splitLine } from './splitRows'
import { claimedColumns, claimOf, hasAllRequired, mayHoldTitle } from '../cells/titles'

/** Where a table starts, and what parts its cells. Lines above it are not parsed, so they may hold anything. */
export type TableStart = { offset: number; line: number; separator: Separator; hasHeader: boolean }

/** How many lines count as near the top. */
const TOP_LINES = 60
/** Beyond this, a line's text does not help to tell what the line is. */
const TELLING_LENGTH = 2000

const splitsOf = (line: string) =>
  SEPARATORS.filter((separator) => line.includes(separator)).map((separator) => ({
    separator,
    cells: splitLine(line, separator).map((cell) => cell.replace(/^["*]+|["*]{1,3}$/g, ''))
  }))

/** As in `Nome;Mario;Anno;2`. */
const hasLabelledValue = (cells: string[]) =>
  cells.some((cell, place) => place > 0 && isFigure(cell) && claimOf(cells[place - 1]!))

/** The fields that a line names, if it is a header. */
export function headerColumns(cells: string[]) {
  const columns = claimedColumns(cells)
  return columns.size > 2 || (columns.size === 2 && !hasLabelledValue(cells)) ? columns : undefined
}

const isExamRow = (cells: string[]) => looksLikeExam(cells) && !isTotal(cells)

/** The separator that makes exams of the most lines. A comma comes last, as names and decimals hold it too. */
function likeliestSeparator(topLines: string[]) {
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
function isTable(lines: string[], separator: Separator, width?: number) {
  const others = lines.filter((line) => {
    const cells = splitsOf(line).find((split) => split.separator === separator)?.cells ?? []
    const hasResult = filledCells(cells).length > 1 && cells.some(isResult)
    return width ? !hasResult && cells.length < width : !hasResult || !isPlainRow(cells, separator)
  })
  const rowCount = lines.length - others.length
  if (rowCount > others.length) return true
  return (rowCount > 0 || !!width) && rowCount >= countResultLines(others)
}

const topLinesOf = (text: string) =>
  (text.slice(0, TOP_LINES * TELLING_LENGTH).match(/[^\r\n]+/g) ?? [])
    .filter((line) => /[^\s,;|]/.test(line))
    .slice(0, 3 * TOP_LINES)
    .map((line) => line.slice(0, TELLING_LENGTH))

/**
 * The header is the line with the most known titles above the first exam. One that names every field may be anywhere.
 * Undefined for text without a table.
 */
export function findTableStart(text: string): TableStart | undefined {
  let topLineCount = 0
  let best: { offset: number; separator: Separator; count: number; width: number } | undefined
  let isNearTop = true
  let examLines = 0
  let isComplete = false

  for (const { 0: line, index: offset } of text.matchAll(/[^\r\n]{3,}/g)) {
    for (const { separator, cells } of mayHoldTitle(line) ? splitsOf(line) : []) {
      const columns = headerColumns(cells)
      if (!columns || columns.size <= (best?.count ?? 0)) continue
      isComplete = hasAllRequired(columns)
      if (isNearTop || isComplete) best = { offset, separator, count: columns.size, width: cells.length }
    }
    if (isComplete) break
    if (!isNearTop || !/[^\s,;|]/.test(line)) continue

    const start = line.slice(0, TELLING_LENGTH)
    const isExam =
      best?.offset !== offset &&
      splitsOf(start).some(({ cells }) => isExamRow(cells) && filledCells(cells).length > 2)
    // One such line above the header may be the student's own details.
    if (isExam) examLines += best ? 2 : 1
    isNearTop = ++topLineCount < TOP_LINES && examLines < 2
    if (!isNearTop && best && best.count > 2) break
  }

  if (!best) {
    const lines = topLinesOf(text)
    const separator = likeliestSeparator(lines)
    return isTable(lines, separator) ? { offset: 0, line: 1, separator, hasHeader: false } : undefined
  }
  const { offset, separator, width } = best
  if (!isComplete && !isTable(topLinesOf(text.slice(offset)).slice(1), separator, width)) return undefined
  return { offset, line: 1 + countLineEnds(text.slice(0, offset)), separator, hasHeader: true }
}
