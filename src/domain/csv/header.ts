import { countLineEnds } from './reader'
import { ImportError } from './refusal'
import {
  type Column,
  COLUMN_STEMS,
  columnNamed,
  COLUMNS,
  compact,
  type Delimiter,
  DELIMITERS,
  OPTIONAL_COLUMNS
} from './spellings'

type HeaderPlace = { offset: number; line: number; delimiter: Delimiter }

export type ColumnLayout = {
  indexOf: Partial<Record<Column, number>>
  /** The number of columns up to the last one with a title. */
  width: number
  ignored: string[]
}

const COLUMN_STEM = new RegExp(COLUMN_STEMS.join('|'), 'i')

const knownTitleCount = (line: string, delimiter: Delimiter) =>
  line.split(delimiter).filter((cell) => COLUMN_STEM.test(cell) && columnNamed(cell.replace(/"/g, ''))).length

/** The header is the first line with two known column names. Lines above it are not parsed, so they may hold anything. */
export function findHeader(text: string): HeaderPlace {
  // No shorter line holds two column names.
  const lines = /[^\r\n]{7,}/g
  for (let match = lines.exec(text); match; match = lines.exec(text)) {
    const [line] = match
    const counts = DELIMITERS.map((delimiter) =>
      line.includes(delimiter) ? knownTitleCount(line, delimiter) : 0
    )
    const most = Math.max(...counts)
    if (most < 2) continue
    const offset = match.index
    return {
      offset,
      line: 1 + countLineEnds(text.slice(0, offset)),
      delimiter: DELIMITERS[counts.indexOf(most)]!
    }
  }
  throw new ImportError({ reason: 'noHeader' })
}

export function layoutOf(titles: string[]): ColumnLayout {
  const named = titles.flatMap((title, index) =>
    title ? [{ title, index, column: columnNamed(title) }] : []
  )
  const indexOf: ColumnLayout['indexOf'] = {}

  for (const column of COLUMNS) {
    const claims = named.filter((claim) => claim.column === column)
    const ownNames = claims.filter(({ title }) => compact(title) === compact(column))
    const [winner, rival] = ownNames.length > 0 ? ownNames : claims
    if (winner && rival)
      throw new ImportError({ reason: 'rivalColumns', column, titles: [winner.title, rival.title] })
    indexOf[column] = winner?.index
  }

  const missing = COLUMNS.filter(
    (column) => indexOf[column] === undefined && !OPTIONAL_COLUMNS.includes(column)
  )
  if (missing.length > 0) throw new ImportError({ reason: 'missingColumns', columns: missing })

  const used = Object.values(indexOf)
  return {
    indexOf,
    width: named[named.length - 1]!.index + 1,
    ignored: named.filter(({ index }) => !used.includes(index)).map(({ title }) => title)
  }
}
