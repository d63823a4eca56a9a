import type { Answers, Question } from '../answers'
import { isFigure, isName, looksLikeExam } from '../cells/cellKinds'
import { claimedColumns, fullRowTest } from '../cells/titles'
import { type QuotedSpan, type Separator, splitLine } from './splitRows'

/** Watches for a quoted cell that swallows a line which would be an exam by itself, as two ditto marks do. */
export function watchQuotes(
  separator: Separator,
  titles: string[],
  answer: Answers['quotes'],
  isOurs: boolean
) {
  const isFullRow = claimedColumns(titles).has('result') ? fullRowTest(titles) : () => true
  const cellsOf = (line: string) => splitLine(line, separator)
  const isExam = (cells: string[]) => looksLikeExam(cells) && isFullRow(cells)

  function swallowedIndex(lines: string[]) {
    const rows = lines.map(cellsOf)
    const first = rows[0] ?? []
    const last = rows.at(-1) ?? []
    // The last line of a cell with a line break holds the rest of its own row, whose first line then stops short.
    const opensOnRow =
      isExam(first) ||
      (first.some(isName) && first.some(isFigure) && first.length >= Math.max(titles.length, last.length))
    return rows.findIndex((cells, index) => index > 0 && (opensOnRow || cells !== last) && isExam(cells))
  }

  const watch = {
    question: undefined as Question | undefined,
    /** Until the student has answered, every line shows as a row. */
    isLiteral({ line, lines, quoted }: QuotedSpan) {
      // An export may quote any text, but none that starts with a line break, as ditto marks added to it would.
      if (isOurs && quoted && quoted === quoted.trim()) return false
      const index = lines ? swallowedIndex(lines) : -1
      if (index !== -1)
        watch.question ??= { kind: 'quotes', required: true, line, swallowedLine: line + index }
      if (answer === 'oneCell' || !watch.question) return false
      // In a list with ditto marks, so is the odd one at the end, and one above a row that is no exam.
      return index !== -1 || !lines || cellsOf(lines[0]!).includes('"')
    }
  }
  return watch
}
