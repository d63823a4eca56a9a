import type { CalendarDay } from '../../calendarDay'
import { MAX_EXAMS, MAX_FILE_BYTES } from '../../limits'
import type { Answers, Question } from '../answers'
import { claimedColumns, claimOf, hasAllRequired, hasOwnTitles, STRENGTH } from '../cells/titles'
import { startsAsExport } from '../csvExport'
import { ImportError } from '../importError'
import { type Grid, repaired } from './copiedTables'
import { findTableStart } from './header'
import { looseTable } from './looseText/looseTable'
import { withStrayLines } from './looseText/strayLines'
import { isRuleRow, mayHoldMarkup, withoutMarkup } from './markdown'
import { countLineEnds, LINE_END, splitRows, type TableRow, type TextLine } from './splitRows'
import { watchQuotes } from './swallowedRows'

export type Table = Grid & {
  /** A file with the export's own titles is read to the letter, so that an export comes back unchanged. */
  isExport?: boolean
  /** It is true if its titles are the export's, though some may be missing. */
  hasOwnTitles?: boolean
  /** It is true if it was made from text without a table, so that its titles are ours. */
  isLoose?: boolean
  question?: Question
}

/** This leaves room for rows that take two lines, and for headings. The exact limit is checked once those are known. */
const MOST_LINES = 3 * MAX_EXAMS
/** A card takes several lines, and a screen's text may have an empty one after each. */
const MOST_LOOSE_LINES = 20 * MAX_EXAMS

export function refuseLargeFile(byteCount: number) {
  if (byteCount > MAX_FILE_BYTES) throw new ImportError({ reason: 'tooLarge' })
}

/** Keeps the byte-order mark, which is one of the signs of an export. */
export function decodeFile(bytes: Uint8Array) {
  refuseLargeFile(bytes.length)
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes)
  } catch {
    throw new ImportError({ reason: 'notUtf8' })
  }
}

function linesOf(text: string): TextLine[] {
  const lines = text.split(LINE_END, MOST_LOOSE_LINES + 1)
  if (lines.length > MOST_LOOSE_LINES) throw new ImportError({ reason: 'tooManyRows' })
  return lines.map((raw, index) => ({ line: index + 1, raw })).filter(({ raw }) => /[^\s,;|]/.test(raw))
}

function withoutMarkdown(table: Grid): Grid {
  const titles = table.titles.map(withoutMarkup)
  // A note may well hold a link, unless the whole list is Markdown.
  const notes = table.separator === '|' ? -1 : titles.findIndex((title) => claimOf(title)?.column === 'notes')
  const rows = table.rows
    .filter(({ cells }) => !isRuleRow(cells))
    .map((row) =>
      mayHoldMarkup(row.raw)
        ? { ...row, cells: row.cells.map((cell, index) => (index === notes ? cell : withoutMarkup(cell))) }
        : row
    )
  return { ...table, titles, rows }
}

/** In the first step, text becomes titles and rows of cells. */
export function tableFromText(text: string, answers: Answers, today: CalendarDay): Table {
  if (text.trim() === '') throw new ImportError({ reason: 'empty' })
  const start = findTableStart(text)
  if (!start) return { ...looseTable(linesOf(text), answers, today), separator: '\t', isLoose: true }

  const { offset, separator, hasHeader } = start
  // The lines above a table's start are not parsed, so they may hold anything.
  const body = text.slice(offset)
  const line = 1 + countLineEnds(text.slice(0, offset))
  const titles = hasHeader ? (splitRows(body, separator, line).next().value?.cells ?? []) : []

  const watch = watchQuotes(separator, titles, answers.quotes, startsAsExport(text))
  const rows: TableRow[] = []
  for (const row of splitRows(body, separator, line, watch.isLiteral)) {
    if (rows.push(row) > MOST_LINES) throw new ImportError({ reason: 'tooManyRows' })
  }

  const isPastedTwice = rows.some(({ raw }, index) => index > 0 && raw === rows[0]!.raw)
  const table = {
    titles,
    rows: hasHeader ? rows.slice(1) : rows,
    separator,
    isExport: separator !== '|' && !isPastedTwice && hasAllRequired(claimedColumns(titles, STRENGTH.own)),
    hasOwnTitles: separator !== '|' && hasOwnTitles(titles),

    skipped: linesOf(text.slice(0, offset)),
    question: watch.question
  }
  return table.isExport ? table : { ...table, ...withStrayLines(repaired(withoutMarkdown(table)), today) }
}
