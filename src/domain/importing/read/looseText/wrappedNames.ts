// Gives each line of only words to the name above it, to the one below it, or to neither.
import { fold } from '../../../text'
import { mostly } from '../../cells/cellKinds'
import { type Entry, hasResult, isCard } from './entry'
import { hasKind, type LooseLine } from './values'
import { CONNECTIVE } from './words'

/** A name that wraps at any word has filled at least so much of its line. */
const SHORTEST_FULL_LINE = 17
/** No name takes more lines, so of a longer run of words only the ends matter. */
const MOST_NAME_LINES = 6

/** A student puts punctuation before a line and between its values, and a certificate does not. */
const mayBePrinted = ({ hasCode, values, raw }: LooseLine) =>
  hasCode || (hasKind(values, 'date') && !/^\W|^\d+[.)]|[;|\t·>]|, | [-–/] | {2}\d/.test(raw))

/** Tells whether the words show that one name goes on from the first line to the second. An article may start a name. */
function goesOn(first: LooseLine, { name }: LooseLine) {
  const last = first.name.slice(first.name.lastIndexOf(' ') + 1)
  const next = fold(name).replace(/ .*|(').*/, '$1')
  return (
    (last !== 'A' && CONNECTIVE.test(fold(last))) ||
    (first.values.length === 0 && /[-–,&]\s*$|\([^)]*$/.test(first.raw.slice(-60))) ||
    /^(?:I{1,3}|IV|VI?|[A-C]\d?)$/.test(name) ||
    (CONNECTIVE.test(next) && !/^(?:l[aeo']|il|gli|the|dal)/.test(next))
  )
}

export function joinWrappedNames(entries: Entry[]) {
  const exams = entries.filter((entry) => entry.names.length > 0 && hasResult(entry))
  // A student types a name on one line, so only print and screens wrap one at any word.
  const isSurelyTypeset = mostly(
    exams,
    (exam) => isCard(exam) || exam.details.some(({ hasCode, name }) => hasCode || /^\P{Ll}+$/u.test(name))
  )
  const isTypeset = mostly(exams, (exam) => isCard(exam) || exam.details.some(mayBePrinted))
  const hasLeads = !mostly(exams, ({ names }) => !names[0]!.hasLead)
  const startsWithValue = ({ details }: Entry) => details[0]!.values[0]!.isBeforeName
  const haveNamesFirst = !mostly(exams, startsWithValue)

  /** Scores 2 where the words show a wrap, 1 where only the first line's length does, and otherwise 0. */
  function wraps(first?: LooseLine, second?: LooseLine) {
    if (!first || !second || (second.hasLead && hasLeads)) return 0
    if (goesOn(first, second)) return 2
    const isAlike = /\p{Ll}/u.test(first.name) === /\p{Ll}/u.test(second.name)
    if (isTypeset && (hasLeads ? first.hasCode : /^\p{Lu}/u.test(first.name) && /^\p{Ll}/u.test(second.name)))
      return 2
    return Number(isTypeset && isAlike && first.name.length >= SHORTEST_FULL_LINE)
  }
  const upwards = (entry?: Entry) => wraps(entry?.above.at(-1), entry?.names[0])
  // A card's values come after its whole name.
  const downwards = ({ below, names, details }: Entry) =>
    details.length === 1 ? wraps(names.at(-1), below[0]) : 0
  // A document wraps all its names one way, which the lines that fit only one name show.
  const lean = entries.reduce((sum, entry) => sum + downwards(entry) - upwards(entry), 0)

  entries.forEach((entry, index) => {
    const next = entries[index + 1]
    const hasRoom = () => entry.names.length < MOST_NAME_LINES
    while (hasRoom() && upwards(entry) > 0) entry.names.unshift(entry.above.pop()!)
    // Either of two lines of words may be the name, unless the first is the list's title.
    const mayBeName = isCard(entry) ? isTypeset : haveNamesFirst && !hasLeads && startsWithValue(entry)
    const hasRival = !!mayBeName && entry !== exams[0] && entry.above.length > 0
    if (hasRival) entry.names.unshift(entry.above.pop()!)
    const rival = () => (next?.above.at(-1) === entry.below[0] ? upwards(next) : 0)
    const isShorter = () => entry.below[0]!.name.length < entry.names.at(-1)!.name.length
    while (
      hasRoom() &&
      downwards(entry) > 0 &&
      (downwards(entry) - rival() || lean || Number(isShorter())) > 0
    )
      entry.names.push(entry.below.shift()!)
    const isGuessed = entry.names.some((line, index) => index > 0 && !goesOn(entry.names[index - 1]!, line))
    entry.hasUnsureName = hasRival || (isGuessed && !isSurelyTypeset)
  })
}
