import type { Answers, Question } from './answers'
import { isFigure, isName, isResult, looksLikeExam } from './cellKinds'
import { type QuotedSpan, type Separator, splitLine } from './reader'
import { claimOf } from './titles'

/** Watches for a quoted cell that swallows a line which would be an exam by itself, as two ditto marks do. */
export function watchQuotes(separator: Separator, titles: string[], answer: Answers['quotes']) {
  const resultPlaces = titles.flatMap((title, place) => (claimOf(title)?.column === 'result' ? [place] : []))
  const isExam = (cells: string[]) =>
    looksLikeExam(cells) &&
    (resultPlaces.length === 0 || cells.some((cell, place) => resultPlaces.includes(place) && isResult(cell)))

  function swallowedIndex(lines: string[]) {
    const rows = lines.map((line) => splitLine(line, separator))
    const opensOnRow = rows[0]!.some(isName) && rows[0]!.some(isFigure)
    // Where a name has a line break, its last line holds the rest of its own row.
    return rows.findIndex(
      (cells, index) => index > 0 && (opensOnRow || index < rows.length - 1) && isExam(cells)
    )
  }

  const watch = {
    question: undefined as Question | undefined,
    /** Until the student has answered, every line shows as a row. */
    isLiteral({ line, lines }: QuotedSpan) {
      const index = lines ? swallowedIndex(lines) : -1
      if (index !== -1)
        watch.question ??= { kind: 'quotes', required: true, line, swallowedLine: line + index }
      return answer !== 'oneCell' && (index !== -1 || (!!watch.question && (!lines || isLoneMark(lines[0]!))))
    }
  }
  const isLoneMark = (line: string) => splitLine(line, separator).includes('"')
  return watch
}
