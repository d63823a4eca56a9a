// Some lines are known only by the lines around them.
import { fold } from '../../../text'
import { callsForCheck } from '../../cells/remarks'
import { flagNamed, isStillToTake } from '../../cells/spellings'
import { isFailure, type LooseLine, mayBeResult } from './values'
import { HEADING } from './words'

const PERSON = /^(?!.*\b(?:I{1,3}|IV)\b)\p{Lu}\p{Ll}[\p{L}'’.]*(?: \p{Lu}[\p{L}'’.]+){1,3}$/u
const STATUS_BAR = /^\s*\d\d?:\d\d\W+\d+\W*$|^\W*(?:\d\d?:\d\d\W+)?(?:wi-?fi|lte|[45]g)\W+\d+\W*$/i
const LONGEST_HEADING = 60

const isWordsOnly = (line?: LooseLine) => line?.role === 'exam' && line.values.length === 0

const isValuesOnly = (line?: LooseLine) => line?.role === 'exam' && line.name === ''

const hasOwnResult = (line?: LooseLine) =>
  line?.role === 'exam' && !!line.name && line.values.some(mayBeResult)

/** A label may have its text on the next line, and a heading's word may end a name: `Basi di` above `dati`. */
function reviseByLineAbove(line: LooseLine, above: LooseLine, below?: LooseLine) {
  const flag = /^\s*lode:?\s*$/i.test(above.raw) && flagNamed(line.raw.trim())
  if (flag) above.role = flag === 'yes' ? 'exam' : 'aside'
  if (flag || (/^\s*docent[ei]:?\s*$/i.test(above.raw) && isWordsOnly(line))) line.role = 'aside'
  if (above.role === 'total' && above.values.length === 0 && isValuesOnly(line)) line.role = 'total'
  const isInName = !line.isAfterGap && isWordsOnly(above) && isValuesOnly(below)
  if (isInName && line.role === 'prose' && HEADING.test(fold(line.name))) line.role = 'exam'
}

/** Card after card may have the same wording, or one person each, besides its name and values. */
function markCardExtras(lines: LooseLine[]) {
  const firstByWording = new Map<string, LooseLine>()
  for (const line of lines.filter(({ role }) => role === 'prose' || role === 'total')) {
    const wording = line.raw.replace(/\d/g, '')
    const first = firstByWording.get(wording)
    if (first) first.role = line.role = 'aside'
    else firstByWording.set(wording, line)
  }
  const cardCount = lines.filter((line) => isValuesOnly(line) && line.values.some(mayBeResult)).length
  const wordLines = lines.filter(isWordsOnly)
  const people = wordLines.filter(({ name }) => PERSON.test(name))
  if (cardCount > 1 && people.length >= cardCount && people.length * 2 === wordLines.length)
    for (const line of people) line.role = 'aside'
}

/** A line such as `Rifiutati` or `manca l'orale` may speak of the exams below it, or of the one above it. */
function markDoubted(lines: LooseLine[]) {
  let heading: LooseLine | undefined
  lines.forEach((line, index) => {
    const { raw, name, values, role, isAfterGap } = line
    const above = lines[index - 1]
    const isText = values.every(
      (value) => isFailure(value) || !(mayBeResult(value) || /\d/.test(value.source))
    )
    const isOwnRow = role === 'exam' && /^\p{Lu}/u.test(name) && values.some(isFailure)
    if (isText && !isOwnRow && raw.length <= LONGEST_HEADING && callsForCheck(raw)) {
      const isSetApart = !above || isAfterGap || /:\W*$|^(?:#|esami|voti)/i.test(raw) || isStillToTake(raw)
      if (isSetApart && !name && (hasOwnResult(above) || raw.includes(':'))) line.role = 'prose'
      if (!isSetApart && hasOwnResult(above)) above.doubtedBy = raw
      const isStatus = line.role === 'exam' && !name && !isAfterGap && !/rifare/i.test(raw)
      if (isSetApart || !(isStatus || /^\W*\(/.test(raw))) heading = line
    } else if (!name || role !== 'exam' || raw.trimEnd().endsWith(':') || (isAfterGap && above !== heading))
      heading = undefined
    else if (heading && values.length > 0) line.doubtedBy = heading.raw
  })
}

export function reviseByContext(lines: LooseLine[]) {
  // A screenshot starts with the clock, and a battery's charge may look like a grade.
  for (const line of lines.slice(0, 3)) if (STATUS_BAR.test(line.raw)) line.role = 'aside'
  lines.forEach((line, index) => index > 0 && reviseByLineAbove(line, lines[index - 1]!, lines[index + 1]))
  markCardExtras(lines)
  markDoubted(lines)
}
