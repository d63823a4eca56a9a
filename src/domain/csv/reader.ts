import { ImportError } from './refusal'
import type { Delimiter } from './spellings'

export type CsvRow = { line: number; raw: string; cells: string[] }

export const countLineEnds = (text: string) => text.match(/\r\n?|\n/g)?.length ?? 0

/** The index of the quote that closes the one at `opening`, or -1. A doubled quote is part of the text. */
function closingQuote(text: string, opening: number) {
  let index = text.indexOf('"', opening + 1)
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2)
  return index
}

/** Yields the rows that hold any text, with trimmed cells and the line on which each row starts. */
export function* readRows(text: string, delimiter: Delimiter, firstLine = 1): Generator<CsvRow, void> {
  const plainText = new RegExp(`[^${delimiter}\\r\\n]*`, 'y')
  const emptyRows = new RegExp(`[\\s${delimiter}]*(?:[\\r\\n]|$)`, 'y')
  let position = 0
  let line = firstLine

  function take(pattern: RegExp) {
    const start = position
    pattern.lastIndex = start
    if (pattern.test(text)) position = pattern.lastIndex
    return text.slice(start, position)
  }

  function takeCell() {
    const start = position
    const plain = take(plainText).trim()
    if (plain[0] !== '"') return plain

    const opening = text.indexOf('"', start)
    const closing = closingQuote(text, opening)
    if (closing === -1) throw new ImportError({ reason: 'openQuote', line })
    const quoted = text.slice(opening + 1, closing)
    const lineEnds = countLineEnds(quoted)
    position = closing + 1
    if (take(plainText).trim() === '') {
      line += lineEnds
      return quoted.replace(/""/g, '"').trim()
    }
    // Text follows the quote: either it opens a cell of a later row, or the quotes are part of a typed name.
    if (lineEnds > 0) throw new ImportError({ reason: 'openQuote', line })
    return text.slice(opening, position).trim()
  }

  while (true) {
    line += countLineEnds(take(emptyRows))
    if (position >= text.length) return
    const start = position
    const startLine = line
    const cells = [takeCell()]
    while (text[position] === delimiter) {
      position += 1
      cells.push(takeCell())
    }
    if (cells.some(Boolean)) yield { line: startLine, raw: text.slice(start, position), cells }
  }
}
