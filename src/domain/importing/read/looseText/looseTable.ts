// Text without a table, such as a certificate, an app's cards or a note, becomes an ordinary table.
import { fold } from '../../../text'
import type { Answers } from '../../answers'
import { mostly } from '../../cells/cellKinds'
import { ImportError } from '../../importError'
import type { TableRow, TextLine } from '../splitRows'
import { withCardOrder } from './cardOrder'
import { gatherEntries } from './gatherEntries'
import { LONGEST_LINE, readLines } from './lines'
import { type LooseRow, looseRows } from './looseRows'
import { mayBeResult } from './values'

/** Enough of the text to tell letters from garbage. */
const TELLING_LINES = 200

/** What a PDF without a text map gives: control and private characters, glyph numbers, and signs amid letters. */
const GARBAGE = /[\p{Cc}\p{Co}\ufffd]|\(cid:\d|[$%&#@\\^~<>{}!][\p{L}\d$%&#@\\^~{}(),/]/u

function isGarbled(sources: readonly TextLine[]) {
  const chunks = sources
    .slice(0, TELLING_LINES)
    .flatMap(({ raw }) => raw.slice(0, LONGEST_LINE).match(/\S{3,}/g) ?? [])
  return chunks.filter((chunk) => GARBAGE.test(chunk)).length * 3 > chunks.length
}

/** One exam never has its result on line after line. */
const resultLinesOf = ({ lines, isClear }: LooseRow) =>
  isClear ? 0 : lines.filter(({ name, values }) => !name && values.some(mayBeResult)).length

function refuseHopeless(rows: LooseRow[]) {
  if (rows.length === 0) throw new ImportError({ reason: 'noTable' })
  const results = rows.filter(({ cells }) => cells.result !== '')
  const unclear = results.filter(({ isClear }) => !isClear)
  const isHopeless = mostly(results, ({ isClear }) => !isClear)
  // Under exams that are clear, grades without any name are a scale or a legend.
  const isColumn = (row: LooseRow) =>
    resultLinesOf(row) > (isHopeless ? 1 : 2) && (isHopeless || row.cells.name)
  if (unclear.some(isColumn)) throw new ImportError({ reason: 'byColumns' })
  if (isHopeless) throw new ImportError({ reason: 'unclear', line: unclear[0]!.line })
}

/** `sources` are the lines that hold any text. */
export function looseTable(sources: readonly TextLine[], answers: Answers) {
  if (isGarbled(sources)) throw new ImportError({ reason: 'garbled' })
  const overlong = sources.find(({ raw }) => raw.length > LONGEST_LINE)
  if (overlong) throw new ImportError({ reason: 'unclear', line: overlong.line })

  const lines = readLines(sources)
  const { entries, question } = withCardOrder(gatherEntries(lines), answers.cardOrder)
  const titles = lines.filter(({ role }) => role === 'aside').map(({ raw }) => fold(raw))
  const found = looseRows(entries, titles.join(' '))
  refuseHopeless(found)

  const columns = [
    { title: 'name', cellOf: ({ cells }: LooseRow) => cells.name },
    { title: 'date', cellOf: ({ cells }: LooseRow) => cells.date },
    { title: 'credits', cellOf: ({ cells }: LooseRow) => cells.credits },
    { title: 'credits', cellOf: ({ otherCredits }: LooseRow) => otherCredits },
    { title: 'result', cellOf: ({ cells }: LooseRow) => cells.result }
  ].filter(({ title, cellOf }) => title === 'result' || found.some(cellOf))
  const marksSome = !found.every(({ isStarred }) => isStarred)
  const used = new Set(found.flatMap((row) => row.lines))
  return {
    titles: columns.map(({ title }) => title),
    rows: found.map((row): TableRow => ({
      line: row.line,
      raw: row.raw,
      cells: columns.map(({ cellOf }) => cellOf(row)),
      isStarred: marksSome && row.isStarred
    })),
    skipped: lines.filter((line) => !used.has(line)).map(({ line, raw }) => ({ line, raw })),
    question
  }
}
