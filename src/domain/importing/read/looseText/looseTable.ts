// Text without a table, such as a certificate, an app's cards or a note, becomes an ordinary table.
import type { CalendarDay } from '../../../calendarDay'
import { fold } from '../../../text'
import type { Answers } from '../../answers'
import { ImportError } from '../../importError'
import { TELLING_LENGTH } from '../separators'
import { type TableRow, TEXT_COLUMNS, type TextLine } from '../splitRows'
import { withCardOrder } from './cardOrder'
import { gatherEntries } from './gatherEntries'
import { readLines } from './lines'
import { type LooseRow, looseRows } from './looseRows'
import { mayBeResult } from './values'

/** So many lines are enough to tell letters from garbage. */
const TELLING_LINES = 200

/** A PDF without a text map gives control and private characters, glyph numbers, and signs amid letters. */
const GARBAGE = /[\p{Cc}\p{Co}\ufffd]|\(cid:\d|[$%&#@\\^<{}!][\p{L}\d$%&#@\\^~{}(),/]/u

function isGarbled(sources: readonly TextLine[]) {
  const chunks = sources
    .slice(0, TELLING_LINES)
    .flatMap(({ raw }) => raw.slice(0, TELLING_LENGTH).match(/\S{3,}/g) ?? [])
  return chunks.filter((chunk) => GARBAGE.test(chunk)).length * 3 > chunks.length
}

/** One exam never has its result on line after line, so such lines must not outnumber the clear exams. */
function cameByColumns(rows: LooseRow[]) {
  const resultLines = ({ lines }: LooseRow) =>
    lines.filter(({ name, rest }) => !name && rest.slice(0, 1).some(mayBeResult)).length
  const longestRun = rows.reduce((most, row) => Math.max(most, row.doubt ? resultLines(row) : 0), 0)
  return longestRun > 1 && longestRun > 2 * rows.filter(({ textCells }) => textCells.result).length - 1
}

export function looseTable(sources: readonly TextLine[], answers: Answers, today: CalendarDay) {
  if (isGarbled(sources)) throw new ImportError({ reason: 'garbled' })
  const lines = readLines(sources)
  const { entries, question } = withCardOrder(gatherEntries(lines), answers.cardOrder)
  const titles = lines.filter(({ role }) => role === 'aside').map(({ raw }) => fold(raw))
  const found = looseRows(entries, today, titles.join(' '))
  if (found.length === 0) throw new ImportError({ reason: 'noTable' })
  if (cameByColumns(found)) throw new ImportError({ reason: 'byColumns' })

  const columns = TEXT_COLUMNS.filter(
    (title) => title === 'result' || found.some(({ textCells }) => textCells[title])
  )
  const marksSome = !found.every(({ isStarred }) => isStarred)
  const used = new Set(found.flatMap((row) => row.lines))
  return {
    titles: columns,
    rows: found.map(({ textCells, lines, ...row }): TableRow => ({
      ...row,
      cells: columns.map((title) => textCells[title]),
      isStarred: marksSome && row.isStarred
    })),
    skipped: lines.filter((line) => !used.has(line)).map(({ line, raw }) => ({ line, raw })),
    question
  }
}
