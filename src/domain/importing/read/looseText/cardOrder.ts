// Some cards have their grade above their name. Read as usual, each grade would go to the exam before its own.
import type { Answers, Question } from '../../answers'
import { mostly } from '../../cells/cellKinds'
import { type Entry, hasResult, valuesOf } from './entry'
import type { LooseLine } from './lines'
import { fieldOf } from './values'

const shapeOf = ({ values }: LooseLine) =>
  [...new Set(values.map(fieldOf))].filter((field) => field !== 'lode').join()

const valueLineCount = ({ details }: Entry) => details.filter(({ name }) => !name).length

/** Credits of 18 or more look like a grade. */
const isLike = (line: LooseLine, model: LooseLine) =>
  shapeOf(line) === shapeOf(model) ||
  [line, model].every(({ values }) => values.every(({ kind }) => kind === 'number'))

/** An entry's last lines, as far as they are like those above the first name. A lode stays with its grade. */
function tailOf({ details }: Entry, models: LooseLine[]) {
  let start = details.length
  let unused = models
  for (let index = start - 1; index >= 0 && details[index]!.name === ''; index--) {
    const line = details[index]!
    if (shapeOf(line) === '') continue
    const place = unused.findIndex((model) => isLike(line, model))
    if (place === -1) break
    unused = unused.slice(0, place)
    start = index
  }
  return details.slice(start)
}

/** The first entry with a result, past stray numbers that stand further above the cards. */
function firstResultOf(entries: Entry[]) {
  const isWhole = (entry: Entry) => entry.names.length > 0 && valuesOf(entry).length > 1
  const whole = entries.findIndex((entry) => isWhole(entry) && hasResult(entry))
  const above = entries[whole - 1]
  const isLead = above && above.names.length === 0 && hasResult(above)
  return isLead ? whole - 1 : entries.findIndex(hasResult)
}

/** The index of the entry whose values may be the first card's: they have no name, or stand under a title. */
function leadOf(entries: Entry[], last: Entry) {
  const first = firstResultOf(entries)
  const [before, entry, next] = [entries[first - 1], entries[first], entries[first + 1]]
  if (!entry) return -1
  if (entry.names.length === 0) return first
  if (before?.names.length === 0) return first - 1
  const shapes = entry.details.map(shapeOf)
  const lacksLines = next?.details.some((line) => !shapes.includes(shapeOf(line)))
  return lacksLines && !hasResult(last) ? first : -1
}

/** The cut-off end of a card looks the same as values above a name, so only empty lines or the student can tell. */
export function withCardOrder(
  all: Entry[],
  answer: Answers['cardOrder']
): { entries: Entry[]; question?: Question } {
  const asRead = { entries: all }
  // A place and a date at the foot of the page are no card.
  const entries = all.filter(
    (entry) => !entry.details[0]!.name || valuesOf(entry).some(({ kind }) => kind !== 'date')
  )
  const index = entries.length > 1 ? leadOf(entries, entries.at(-1)!) : -1
  const [lead, ...cards] = index === -1 ? [] : entries.slice(index)
  const firstName = cards[0]?.names[0]
  if (!lead || !firstName || cards[0]!.followsProse || lead.details[0]!.name) return asRead

  const models = lead.details.filter(shapeOf)
  const tails = [lead.details, ...cards.map((card) => tailOf(card, models))]
  const joints = cards.slice(1).map(({ names }, place) => ({ tail: tails[place + 1]![0], name: names[0] }))
  const lacksTail = tails.at(-1)!.length === 0 || valueLineCount(cards.at(-1)!) < valueLineCount(cards[0]!)
  const isOnlyDate = models.map(shapeOf).join() === 'date'
  if (
    mostly(joints, ({ tail, name }) => !tail || (name?.isAfterGap && !tail.isAfterGap)) ||
    (!lacksTail && isOnlyDate)
  )
    return asRead

  const isCertain =
    (isOnlyDate && hasResult(cards.at(-1)!)) ||
    mostly(joints, ({ tail, name }) => tail?.isAfterGap && !name?.isAfterGap)
  const { line, raw } = lead.details[0]!
  const question: Question | undefined = isCertain
    ? undefined
    : { kind: 'cardOrder', required: true, line, value: raw.trim(), name: firstName.name }
  if (!isCertain && (answer ? answer === 'nameFirst' : !lacksTail)) return { ...asRead, question }

  if (lacksTail) tails[cards.length] = []
  // Where all the values come first, the last name has none under it.
  const lastName = { names: cards.at(-1)!.below?.slice(0, 1) ?? [], details: [] }
  const shifted = [...cards, lastName].map(({ names, details }, place) => ({
    names,
    details: [...tails[place]!, ...details.slice(0, details.length - (tails[place + 1]?.length ?? 0))]
  }))
  return {
    entries: [...entries.slice(0, index), ...shifted.filter(({ details }) => details.length > 0)],
    question
  }
}
