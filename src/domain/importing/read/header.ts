import { filledCells, isData, isFigure, isResult, looksLikeExam } from '../cells/cellKinds'
import { isTotal } from '../cells/headings'
import { claimedColumns, claimOf, hasAllRequired, mayHoldTitle } from '../cells/titles'
import { ImportError } from '../importError'
import { countLineEnds, type Separator, SEPARATORS, splitLine } from './splitRows'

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
  if (!splits.some(({ cells }) => cells.some(isResult))) throw new ImportError({ reason: 'noTable' })
  const counts = SEPARATORS.map((separator) => splits.filter((split) => split.separator === separator).length)
  return SEPARATORS[counts.lastIndexOf(Math.max(...counts))]!
}

/** The header is the line with the most known titles above the first exam. One that names every field may be anywhere. */
export function findTableStart(text: string): TableStart {
  const topLines: string[] = []
  let best: { offset: number; separator: Separator; count: number } | undefined
  let isNearTop = true
  let examLines = 0

  for (const { 0: line, index: offset } of text.matchAll(/[^\r\n]{3,}/g)) {
    let isComplete = false
    for (const { separator, cells } of mayHoldTitle(line) ? splitsOf(line) : []) {
      const columns = headerColumns(cells)
      if (!columns || columns.size <= (best?.count ?? 0)) continue
      isComplete = hasAllRequired(columns)
      if (isNearTop || isComplete) best = { offset, separator, count: columns.size }
    }
    if (isComplete) break
    if (!isNearTop || !/[^\s,;|]/.test(line)) continue

    const start = line.slice(0, TELLING_LENGTH)
    const isExam =
      best?.offset !== offset &&
      splitsOf(start).some(({ cells }) => isExamRow(cells) && filledCells(cells).length > 2)
    // One such line above the header may be the student's own details.
    if (isExam) examLines += best ? 2 : 1
    isNearTop = topLines.push(start) < TOP_LINES && examLines < 2
    if (!isNearTop && best && best.count > 2) break
  }

  if (!best) return { offset: 0, line: 1, separator: likeliestSeparator(topLines), hasHeader: false }
  const { offset, separator } = best
  return { offset, line: 1 + countLineEnds(text.slice(0, offset)), separator, hasHeader: true }
}
