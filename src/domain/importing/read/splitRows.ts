import type { Doubt } from '../answers'
import { ImportError } from '../importError'

export const SEPARATORS = [',', ';', '\t', '|'] as const
export type Separator = (typeof SEPARATORS)[number]

export type TextLine = { line: number; raw: string }

export const TEXT_COLUMNS = ['name', 'date', 'credits', 'result', 'course_year', 'notes'] as const

/** `textCells` are on a line that lacks its table's separator, and `isStarred` on one with a mark such as `*`. */
export type TableRow = TextLine & {
  cells: string[]
  textCells?: Record<(typeof TEXT_COLUMNS)[number], string>
  doubt?: Doubt
  isStarred?: boolean
}

/** A quoted cell may pass the end of its line. `lines` are the whole lines that it touches, or null if it never closes. */
export type QuotedSpan = { line: number; lines: string[] | null; quoted: string | null }

/** Such a quote may be only a character, as a ditto mark is. */
type QuoteTest = (span: QuotedSpan) => boolean

export const ZERO_WIDTH = '\u200b-\u200f\u2060'

const HAS_ZERO_WIDTH = new RegExp(`[${ZERO_WIDTH}]`)
const SPACE = new RegExp(`[\\s${ZERO_WIDTH}]`)
export const LINE_END = /\r\n?|\n/g
const REST_OF_LINE = /[^\r\n]*/y

export const cellAt = (cells: string[], index?: number) => (index === undefined ? '' : (cells[index] ?? ''))

export const countLineEnds = (text: string) => text.match(LINE_END)?.length ?? 0

const trim = (cell: string) => cell.trim()

function trimCell(cell: string) {
  if (!HAS_ZERO_WIDTH.test(cell)) return cell.trim()
  let [start, end] = [0, cell.length]
  while (start < end && SPACE.test(cell[start]!)) start++
  while (start < end && SPACE.test(cell[end - 1]!)) end--
  return cell.slice(start, end)
}

export function splitLine(line: string, separator: Separator) {
  if (separator !== '|') return line.split(separator).map(HAS_ZERO_WIDTH.test(line) ? trimCell : trim)
  // A line holds no line break, so one can stand in for an escaped bar.
  const inner = trimCell(line)
    .replace(/\\\|/g, '\n')
    .replace(/^\||\|$/g, '')
  return inner.split('|').map((cell) => trimCell(cell.replace(/\n/g, '|')))
}

/** A doubled quote is part of the text. It gives -1 if no quote closes the cell. */
function closingQuote(text: string, opening: number) {
  let index = text.indexOf('"', opening + 1)
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2)
  return index
}

/** Yields the rows that hold any text, with trimmed cells and the line on which each row starts. */
export function* splitRows(text: string, separator: Separator, firstLine: number, isLiteral?: QuoteTest) {
  const plainText = new RegExp(`[^${separator}\\r\\n]*`, 'y')
  const emptyRows = new RegExp(`[\\s${separator}]*(?:[\\r\\n]|$)`, 'y')
  let position = 0
  let line = firstLine

  function endOf(pattern: RegExp, start: number) {
    pattern.lastIndex = start
    return pattern.test(text) ? pattern.lastIndex : start
  }

  const take = (pattern: RegExp) => text.slice(position, (position = endOf(pattern, position)))

  function linesAround(opening: number, closing: number) {
    let start = opening
    while (start > 0 && text[start - 1] !== '\n' && text[start - 1] !== '\r') start--
    return text.slice(start, endOf(REST_OF_LINE, closing)).split(LINE_END)
  }

  function takeCell() {
    const start = position
    const plain = trimCell(take(plainText))
    if (plain[0] !== '"') return plain

    const opening = text.indexOf('"', start)
    const closing = closingQuote(text, opening)
    const quoted = closing === -1 ? null : text.slice(opening + 1, closing)
    const lineEnds = quoted === null ? 0 : countLineEnds(quoted)
    if (quoted === null || lineEnds > 0) {
      if (isLiteral?.({ line, lines: quoted === null ? null : linesAround(opening, closing), quoted }))
        return plain
    }
    if (quoted === null) throw new ImportError({ reason: 'openQuote', line })

    position = closing + 1
    if (trimCell(take(plainText)) === '') {
      line += lineEnds
      return quoted.replace(/""/g, '"').trim()
    }
    // Text follows the quote: either it opens a cell of a later row, or the quotes are part of a typed name.
    if (lineEnds > 0) throw new ImportError({ reason: 'openQuote', line })
    return trimCell(text.slice(opening, position))
  }

  function takeCells() {
    const start = position
    const whole = take(REST_OF_LINE)
    if (separator === '|' || !whole.includes('"')) return splitLine(whole, separator)
    position = start
    const cells = [takeCell()]
    while (text[position] === separator) {
      position += 1
      cells.push(takeCell())
    }
    return cells
  }

  while (true) {
    const gap = take(emptyRows)
    line += gap === '\n' || gap === '\r\n' ? 1 : countLineEnds(gap)
    if (position >= text.length) return
    const start = position
    const startLine = line
    const cells = takeCells()
    if (cells.some(Boolean)) yield { line: startLine, raw: text.slice(start, position), cells } as TableRow
  }
}
