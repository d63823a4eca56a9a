import { MAX_EXAMS, MAX_FILE_BYTES } from '../../limits'
import type { Answers, Question } from '../answers'
import { claimedColumns, claimOf, hasAllRequired, STRENGTH } from '../cells/titles'
import { ImportError } from '../importError'
import {
  type Grid,
  joinBrokenRows,
  joinWrappedTitles,
  mergeTables,
  takeUnknownTitles,
  titleSymbolColumn
} from './copiedTables'
import { findTableStart } from './header'
import { isRuleRow, withoutMarkup } from './markdown'
import { splitRows, type Separator, splitLine, type TableRow, type TextLine } from './splitRows'
import { watchQuotes } from './swallowedRows'

export type Table = Grid & {
  separator: Separator
  /** A file with the export's own titles is read to the letter, so that an export comes back unchanged. */
  isExport: boolean
  skipped: TextLine[]
  question?: Question
}

/** Room for rows that take two lines, and for headings. The exact limit is checked once those are known. */
const MOST_LINES = 3 * MAX_EXAMS

export function refuseLargeFile(byteCount: number) {
  if (byteCount > MAX_FILE_BYTES) throw new ImportError({ reason: 'tooLarge' })
}

export function decodeFile(bytes: Uint8Array) {
  refuseLargeFile(bytes.length)
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new ImportError({ reason: 'notUtf8' })
  }
}

function linesOf(text: string): TextLine[] {
  const lines = text.split(/\r\n?|\n/, MOST_LINES).map((raw, index) => ({ line: index + 1, raw }))
  return lines.filter(({ raw }) => /[^\s,;|]/.test(raw))
}

/** Makes one plain table of what a student copied or typed. */
function tidy(table: Table): Table {
  const { separator } = table
  const titles = table.titles.map(withoutMarkup)
  // A note may well hold a link, unless the whole list is Markdown.
  const notes = separator === '|' ? -1 : titles.findIndex((title) => claimOf(title)?.column === 'notes')
  const rows = table.rows
    .filter(({ cells }) => !isRuleRow(cells))
    .map((row) => ({
      ...row,
      cells: row.cells.map((cell, place) => (place === notes ? cell : withoutMarkup(cell)))
    }))

  const { above = [], ...found } =
    titles.length > 0 ? { titles, rows, above: [] } : takeUnknownTitles({ titles, rows })
  const lineAbove = splitLine(table.skipped.at(-1)?.raw ?? '', separator)
  const unwrapped = separator === '\t' && titles.length > 0 ? joinWrappedTitles(found, lineAbove) : found
  const { headers, ...merged } = mergeTables(unwrapped)
  return {
    ...table,
    ...joinBrokenRows(titleSymbolColumn(merged)),
    skipped: [...table.skipped, ...above, ...headers]
  }
}

/** The first step: text becomes titles and rows of cells. */
export function tableFromText(text: string, quotes?: Answers['quotes']): Table {
  if (text.trim() === '') throw new ImportError({ reason: 'empty' })
  const { offset, line, separator, hasHeader } = findTableStart(text)
  const body = text.slice(offset)
  const titles = hasHeader ? (splitRows(body, separator, { firstLine: line }).next().value?.cells ?? []) : []

  const watch = watchQuotes(separator, titles, quotes)
  const rows: TableRow[] = []
  for (const row of splitRows(body, separator, { firstLine: line, isLiteral: watch.isLiteral })) {
    if (rows.push(row) > MOST_LINES) throw new ImportError({ reason: 'tooManyRows' })
  }

  const table = {
    titles,
    rows: hasHeader ? rows.slice(1) : rows,
    separator,
    isExport: separator !== '|' && hasAllRequired(claimedColumns(titles, STRENGTH.own)),
    skipped: linesOf(text.slice(0, offset)),
    question: watch.question
  }
  return table.isExport ? table : tidy(table)
}
