import { fold } from '../../text'
import { COURSE_YEAR } from '../cells/spellings'
import type { TextLine } from '../read/splitRows'
import type { ListRow } from './rowTexts'

const LONGEST_HEADING = 80

/** A subtotal names a year too, but stands below its exams. */
const SUBTOTAL = /\b(?:(?:sub)?tot|parzial|medi[ae]\b|mean|average|iscritt)/

/** Gives the rows without a course year that of the heading above them, such as `Primo anno di corso`. */
export function applyYearHeadings(rows: ListRow[], skipped: TextLine[]) {
  const headings = skipped.flatMap(({ line, raw }) => {
    const text = raw.length <= LONGEST_HEADING ? fold(raw).replace(/^[^a-z\d]+/, '') : ''
    const year = !SUBTOTAL.test(text) && !/[;,\t|] ?\d/.test(text) && new RegExp(COURSE_YEAR).exec(text)?.[0]
    return year ? { line, year } : []
  })
  // Where each card has such a line under its name, the line is that card's.
  const isBelow = headings.length >= rows.length && (headings[0]?.line ?? 0) > (rows[0]?.line ?? 0)
  let next = 0
  for (const { line, texts } of rows) {
    while ((headings[next]?.line ?? Infinity) < line) next++
    texts.course_year ||= headings[isBelow ? next : next - 1]?.year ?? ''
  }
}
