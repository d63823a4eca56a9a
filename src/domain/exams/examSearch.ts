import { memoize } from '../memoize'
import { foldName, isNumber, keyOf, NUMERALS, withDigits } from './examMatching'

const foldedNameOf = memoize(({ name }: { name: string }) => foldName(name))

/**
 * A typed `i` is the numeral, or the first letter of a word that is still being typed. It is no part of `II`, nor of a
 * word that the student has typed already, as in `informatica i`. In a name with another numeral it can only start the
 * word that comes next, so `fisica i` does not find `Fisica II per ingegneria`.
 */
function hasNumeral(key: string, numeral: string, typed: readonly string[]) {
  const words = key.split(/[^a-z\d]+/)
  if (words.includes(withDigits(numeral))) return true
  const previous = typed[typed.indexOf(numeral) - 1]
  const comesNext = (index: number) => !previous || words[index - 1]?.startsWith(withDigits(previous))
  const isTypedAlready = (word: string) => typed.some((other) => other !== numeral && word.startsWith(other))
  return words.some(
    (word, index) =>
      word.startsWith(numeral) && !isTypedAlready(word) && (comesNext(index) || !words.some(isNumber))
  )
}

export function searchByName<Named extends { name: string }>(
  items: readonly Named[],
  query: string
): readonly Named[] {
  const typed = foldName(query)
  if (typed === '') return items
  const typedWords = [...new Set(typed.split(' '))]
  const words = typedWords.map((word) => ({ word, digits: withDigits(word) }))
  return items.filter((item) =>
    words.every(({ word, digits }) =>
      NUMERALS.includes(word)
        ? hasNumeral(keyOf(item), word, typedWords)
        : foldedNameOf(item).includes(word) || keyOf(item).includes(digits)
    )
  )
}
