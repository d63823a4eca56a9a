import { memoize } from '../memoize'
import { fold } from '../text'
import type { Exam } from './exam'

const NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi']

/** Also drops an apostrophe typed for an accent (`probabilita'`), and parts `analisi1`, though not `b2`. */
const foldName = (name: string) =>
  fold(name)
    .replace(/([aeiou])'(?![a-z])/g, '$1')
    .replace(/([a-z]{3})(\d)/g, '$1 $2')

const withDigits = (folded: string) =>
  folded.replace(/\b(?:i{1,3}|iv|vi?)\b/g, (numeral) => String(NUMERALS.indexOf(numeral) + 1))

/** Equal for names that a student would call the same: `Probabilità II` and `probabilita' 2`. */
export const nameKey = (name: string) => withDigits(foldName(name))

const spellingsOf = memoize(({ name }: { name: string }) => {
  const folded = foldName(name)
  return { folded, key: withDigits(folded) }
})

/**
 * A typed `i` is the numeral, or the first letter of a word that is still being typed.
 * It is no part of `II`, nor of a word that the student has typed already, as in `informatica i`.
 */
function hasNumeral(key: string, numeral: string, typed: readonly string[]) {
  const digit = String(NUMERALS.indexOf(numeral) + 1)
  const isTypedAlready = (word: string) => typed.some((other) => other !== numeral && word.startsWith(other))
  return key
    .split(/[^a-z\d]+/)
    .some((word) => word === digit || (word.startsWith(numeral) && !isTypedAlready(word)))
}

/** Keeps what has every typed word in its name, in any order. */
export function searchByName<Named extends { name: string }>(
  items: readonly Named[],
  query: string
): readonly Named[] {
  const typed = foldName(query)
  if (typed === '') return items
  const typedWords = [...new Set(typed.split(' '))]
  const words = typedWords.map((word) => ({ word, digits: withDigits(word) }))
  return items.filter((item) => {
    const { folded, key } = spellingsOf(item)
    return words.every(({ word, digits }) =>
      NUMERALS.includes(word)
        ? hasNumeral(key, word, typedWords)
        : folded.includes(word) || key.includes(digits)
    )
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
