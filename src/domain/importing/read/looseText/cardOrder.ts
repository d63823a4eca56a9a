// Some cards have their grade above their name. Read as usual, each grade would go to the exam before its own.
import type { Answers, Question } from '../../answers'
import { type Entry, hasResult, valuesOf } from './entry'

const hasValueLines = ({ names, details }: Entry) => names.length > 0 && details.some(({ name }) => !name)

/** An entry's values may be the next one's if they have no name, or are what the last card lacks. */
function mayLead(entry: Entry, next: Entry, last: Entry) {
  if (entry.details[0]!.name || !hasValueLines(next)) return false
  if (entry.names.length === 0) return valuesOf(entry).some(({ kind }) => kind !== 'symbol')
  return hasResult(entry) && !hasResult(last) && entry.details.length < next.details.length
}

/** The cut-off end of a card looks the same as values above a name, so only the student can tell. */
export function withCardOrder(
  all: Entry[],
  answer: Answers['cardOrder']
): { entries: Entry[]; question?: Question } {
  // A place and a date at the foot of the page are no card.
  const entries = all.filter(
    (entry) => !entry.details[0]!.name || valuesOf(entry).some(({ kind }) => kind !== 'date')
  )
  const firstCard = entries.findIndex((entry) => hasValueLines(entry) && hasResult(entry))
  const start = [firstCard - 1, firstCard < 0 ? 0 : firstCard].find(
    (index) =>
      entries[index] && entries[index + 1] && mayLead(entries[index], entries[index + 1]!, entries.at(-1)!)
  )
  if (start === undefined) return { entries: all }

  const [lead, ...cards] = entries.slice(start) as [Entry, ...Entry[]]
  const { line, raw } = lead.details[0]!
  const question = {
    kind: 'cardOrder',
    required: true,
    line,
    value: raw.trim(),
    name: cards[0]!.names[0]!.name
  } as const
  if (answer !== 'valuesFirst') return { entries: all, question }

  // Where all the values come first, the last name has none under it.
  const { below, details: lastDetails } = cards.at(-1)!
  if (
    lastDetails.length === lead.details.length &&
    cards[0]!.details.length === lastDetails.length &&
    below[0]
  )
    cards.push({ ...lead, names: [below[0]], details: [] })
  let carried = lead.details
  const shifted = cards.map((card, index) => {
    const kept = Math.max(0, card.details.length - (cards[index + 1] ? lead.details.length : 0))
    const details = [...carried, ...card.details.slice(0, kept)]
    carried = card.details.slice(kept)
    return { ...card, details }
  })
  return { entries: [...entries.slice(0, start), ...shifted], question }
}
