// Gathers lines into exams: a line with a name starts one, and lines of only values join it.
import { mostly } from '../../cells/cellKinds'
import type { LooseLine } from './lines'
import { fieldOf, hasKind, mayBeResult } from './values'
import { type WrapTest, wrapTest } from './wrapTest'

/** One exam's lines. A line that has some of the name and some values is in both. */
export type Entry = { names: LooseLine[]; details: LooseLine[]; followsProse?: boolean }

/** An entry whose name may have more lines among those of only words, `above` and `below` it. */
type Draft = Entry & { above: LooseLine[]; below: LooseLine[] }

export const valuesOf = ({ details }: Entry) => details.flatMap(({ values }) => values)

export const hasResult = ({ details }: Entry) => details.some(({ values }) => values.some(mayBeResult))

/** Whether the name has a line to itself. */
const isCard = ({ names }: Entry) => names.length > 0 && names.every(({ values }) => values.length === 0)

/** No name takes more lines, so of a longer run of words only the ends matter. */
const MOST_NAME_LINES = 5

function draftsOf(lines: LooseLine[]) {
  const drafts: Draft[] = []
  let open: Draft | undefined
  let run: LooseLine[] = []
  /** Whether the run of word lines started right under the open entry. */
  let isUnder = false
  /** Whether titles or a page number have ended the run. A sector may stand between the lines of a name. */
  let isCut = false

  for (const line of lines) {
    if (line.role === 'aside') {
      isCut ||= !line.hasCode
      continue
    }
    if (line.role !== 'exam' || (line.name !== '' && (isCut || line.isAfterGap))) {
      run = []
      isUnder = isCut = false
    }
    if (line.role !== 'exam') open = undefined
    else if (line.values.length === 0) {
      run = [...run.slice(1 - MOST_NAME_LINES), line]
      if (isUnder && open!.below.length < MOST_NAME_LINES) open!.below.push(line)
    } else {
      const name = line.name ? line : run.pop()
      if (name && open?.below.at(-1) === name) open.below.pop()
      if (name || !open)
        drafts.push(
          (open = { names: name ? [name] : [], details: [], above: run, below: [], followsProse: !open })
        )
      open.details.push(line)
      run = []
      isUnder = true
      isCut = false
    }
  }
  return drafts
}

const LONGEST_PERSON = 26

const isLikePerson = (name = '') =>
  name.length <= LONGEST_PERSON &&
  /^\p{Lu}[\p{L}'’.]+(?: \p{Lu}[\p{L}'’.]+){1,3}$/u.test(name) &&
  !/\b(?:I{1,3}|IV)\b/.test(name)

/** How much these texts look like teachers, or like a card's fixed wording, and so unlike names of exams. */
const oddnessOf = (lines: LooseLine[]) =>
  lines.filter(({ name }) => isLikePerson(name)).length +
  2 * (lines.length - new Set(lines.map(({ name }) => name)).size)

/** Where most cards have two lines with words, one is a teacher or the like. Says whether that is so. */
function dropSubtitles(drafts: Draft[], wraps: WrapTest) {
  const cards = drafts.filter((draft) => isCard(draft) || draft.names[0]?.values[0]?.isBeforeName)
  const doubled = cards.filter(({ above, names: [name] }) => {
    const wrap = above.length > 0 ? wraps(above.at(-1)!, name!) : 2
    return wrap === 0 || (wrap === 1 && (isLikePerson(name!.name) || isLikePerson(above.at(-1)!.name)))
  })
  const endsWithPerson = isLikePerson(cards.at(-1)?.below[0]?.name)
  if (doubled.length < (endsWithPerson ? 1 : 2) || doubled.length * 4 < (cards.length - 1) * 3) return false
  const lean =
    oddnessOf(doubled.map(({ names }) => names[0]!)) - oddnessOf(doubled.map(({ above }) => above.at(-1)!))
  // If the first card has no such line above it, each belongs to the end of the card before.
  const isSubtitle = doubled[0] === cards[0] && (lean > 0 || (lean === 0 && !endsWithPerson))
  for (const card of doubled) {
    if (isSubtitle) card.names = [card.above.pop()!]
    else card.above = []
  }
  for (const card of cards) card.below = []
  return true
}

function joinWrappedNames(drafts: Draft[], wraps: WrapTest) {
  const upwards = ({ above, names }: Draft) =>
    above.length > 0 && names[0] ? wraps(above.at(-1)!, names[0]) : 0
  // A card's values come after its whole name.
  const downwards = ({ below, names, details }: Draft) =>
    below[0] && names[0] && details.length === 1 ? wraps(names.at(-1)!, below[0]) : 0
  // A document wraps all its names one way, which the lines that fit only one name show.
  const lean = drafts.reduce((sum, draft) => sum + downwards(draft) - upwards(draft), 0)
  const taken = new Set<LooseLine>()

  drafts.forEach((draft, index) => {
    while (upwards(draft) > 0 && !taken.has(draft.above.at(-1)!)) draft.names.unshift(draft.above.pop()!)
    const next = drafts[index + 1]
    while (downwards(draft) > 0) {
      const line = draft.below[0]!
      const rival = next?.above.at(-1) === line ? upwards(next) : 0
      const isShorter = line.name.length < draft.names.at(-1)!.name.length
      if ((downwards(draft) - rival || lean || Number(isShorter)) <= 0) break
      taken.add(line)
      draft.names.push(draft.below.shift()!)
    }
  })
}

/** Words amid a card's values, or a name that wraps between them, cut one exam into two halves. */
function joinHalves(drafts: Draft[], wraps: WrapTest): Entry[] {
  const completes = (first: Entry | undefined, second: Entry) => {
    if (!first?.names.length || second.names.length === 0) return false
    const fields = new Set(valuesOf(first).map(fieldOf))
    return !valuesOf(second).some((value) => fields.has(fieldOf(value)))
  }
  const halfCount = drafts.filter(
    (draft, index) => isCard(draft) && completes(drafts[index - 1], draft)
  ).length
  // Otherwise only chance made one entry fit another.
  const isHabit = halfCount > 1 && halfCount * 3 > drafts.length

  const entries: Entry[] = []
  for (let index = 0; index < drafts.length; index++) {
    const [first, second] = [drafts[index]!, drafts[index + 1]]
    const fits = second && completes(first, second)
    const isWrapped = fits && !hasResult(first) && wraps(first.names.at(-1)!, second.names[0]!) === 2
    if (isWrapped || (fits && isHabit && isCard(second))) {
      entries.push({
        names: [...first.names, ...(isWrapped ? second.names : [])],
        details: [...first.details, ...second.details]
      })
      index++
    } else entries.push(first)
  }
  return entries
}

export function entriesOf(lines: LooseLine[]): Entry[] {
  const drafts = draftsOf(lines)
  const exams = drafts.filter((draft) => draft.names.length > 0 && hasResult(draft))
  const testFor = (wrapsAnywhere: boolean) =>
    wrapTest(
      exams.flatMap(({ names }) => names),
      wrapsAnywhere
    )
  // A student types a name on one line, so only print and screens wrap one at any word.
  const isTypeset = mostly(
    exams,
    (exam) => isCard(exam) || exam.details.some(({ hasCode, values }) => hasCode || hasKind(values, 'date'))
  )
  const hasSubtitles = dropSubtitles(drafts, testFor(isTypeset))
  joinWrappedNames(drafts, testFor(isTypeset && !hasSubtitles))
  return joinHalves(drafts, testFor(false))
}
