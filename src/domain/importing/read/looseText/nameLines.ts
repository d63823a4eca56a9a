// Gives each line of only words to the name that it continues, or to none.
import { type Draft, isCard } from './entry'
import type { LooseLine } from './lines'
import type { WrapTest } from './wrapTest'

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
export function dropSubtitles(drafts: Draft[], wraps: WrapTest) {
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

export function joinWrappedNames(drafts: Draft[], wraps: WrapTest) {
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
