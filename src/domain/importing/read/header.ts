import { filledCells, isFigure, looksLikeExam } from '../cells/cellKinds'
import { isTotal } from '../cells/headings'
import { claimedColumns, claimOf, hasAllRequired, mayHoldTitle } from '../cells/titles'
import { isTable, likeliestSeparator, splitsOf, TELLING_LENGTH, TOP_LINES, topLinesOf } from './separators'
import type { Separator } from './splitRows'

/** A line such as `Nome;Mario;Anno;2` has titles, but is no header. */
const hasLabelledValue = (cells: string[]) =>
  cells.some((cell, index) => index > 0 && isFigure(cell) && claimOf(cells[index - 1]!))

export function headerColumns(cells: string[]) {
  const columns = claimedColumns(cells)
  return columns.size > 2 || (columns.size === 2 && !hasLabelledValue(cells)) ? columns : undefined
}

const isExamRow = (cells: string[]) => looksLikeExam(cells) && !isTotal(cells)

/** The header is the line with the most known titles above the first exam. One that names every field may be anywhere. */
export function findTableStart(text: string) {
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
    return isTable(lines, separator) ? { offset: 0, separator, hasHeader: false } : undefined
  }
  const { offset, separator, width } = best
  if (!isComplete && !isTable(topLinesOf(text.slice(offset)).slice(1), separator, width)) return undefined
  return { offset, separator, hasHeader: true }
}
