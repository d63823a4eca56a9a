import type { Exam } from './exam'
import { memoize } from './memoize'
import { fold } from './text'

const NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi']

/** Also drops an apostrophe typed for an accent, as in `probabilita'`. */
const foldName = (name: string) => fold(name).replace(/([aeiou])'(?![a-z])/g, '$1')

const withDigits = (folded: string) =>
  folded.replace(/\b(?:i{1,3}|iv|vi?)\b/g, (numeral) => String(NUMERALS.indexOf(numeral) + 1))

/** Equal for names that a student would call the same: `Probabilità II` and `probabilita' 2`. */
export const nameKey = (name: string) => withDigits(foldName(name))

const spellingsOf = memoize(({ name }: { name: string }) => {
  const folded = foldName(name)
  return { folded, key: withDigits(folded) }
})

/** Keeps what has every typed word in its name, in any order. */
export function searchByName<Named extends { name: string }>(
  items: readonly Named[],
  query: string
): readonly Named[] {
  const typed = foldName(query)
  if (typed === '') return items
  const words = [...new Set(typed.split(' '))].map((word) => ({ word, digits: withDigits(word) }))
  return items.filter((item) => {
    const { folded, key } = spellingsOf(item)
    return words.every(({ word, digits }) => folded.includes(word) || key.includes(digits))
  })
}

/** A recorded exam other than `ownId` with this name: one on the same date if there is one. */
export function findNamesake(
  exams: readonly Exam[],
  { name, date }: Pick<Exam, 'name' | 'date'>,
  ownId: string
) {
  const key = nameKey(name)
  if (key === '') return undefined
  const namesakes = exams.filter((exam) => exam.id !== ownId && spellingsOf(exam).key === key)
  return namesakes.find((exam) => exam.date === date) ?? namesakes.at(-1)
}
