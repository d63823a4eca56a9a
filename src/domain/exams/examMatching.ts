import { memoize } from '../memoize'
import { fold } from '../text'
import type { Exam } from './exam'

type Named = { name: string }

export const NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi']

export const THESIS =
  /\b(?:tesi|thesis|dissertation|(?:prova|esame|elaborato) finale|final (?:exam|examination))\b/

/**
 * Beyond `fold`, it spells out a PDF's ligatures, drops an apostrophe typed for an accent (`probabilita'`),
 * and parts `analisi1`, though not `b2`.
 */
export const foldName = (name: string) =>
  fold(name)
    .normalize('NFKC')
    .replace(/([aeiou])'(?![a-z])/g, '$1')
    .replace(/([a-z]{3})(\d)/g, '$1 $2')

export const withDigits = (folded: string) =>
  folded.replace(/\b(?:i{1,3}|iv|vi?)\b/g, (numeral) => String(NUMERALS.indexOf(numeral) + 1))

/** The dots of `C.I.` join its letters, any other mark parts words, and `C#` stays apart from `C`. */
const withoutPunctuation = (folded: string) =>
  folded
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/(?:(?!#)[\p{P} ])+/gu, ' ')
    .trim()

/** It is equal for names that a student would call the same, such as `Probabilità II` and `probabilita' - 2`. */
export function nameKey(name: string) {
  const folded = foldName(name)
  return withDigits(withoutPunctuation(folded)) || folded
}

export const keyOf = memoize(({ name }: Named) => nameKey(name))

export function namesakesOf<Item extends Named>(items: readonly Item[], name: string) {
  const key = nameKey(name)
  return key === '' ? [] : items.filter((item) => keyOf(item) === key)
}

export const hasDuplicate = (
  exams: readonly Exam[],
  { name, date }: Pick<Exam, 'name' | 'date'>,
  ownId: string
) => namesakesOf(exams, name).some((exam) => exam.id !== ownId && exam.date === date)

export const isNumber = (word: string) => /^\d+$/.test(word)

const partsOf = memoize((named: Named) => {
  const all = keyOf(named).replace(THESIS, 'tesi').split(' ')
  return { words: all.filter((word) => word !== '' && !isNumber(word)), numerals: all.filter(isNumber) }
})

const countStarting = (words: string[], others: string[]) =>
  words.filter((word) => others.some((other) => other.startsWith(word))).length

/**
 * Returns the share, from 0 to 1, of the shorter name's words that start a word of the longer.
 * It is 0 where their numerals conflict, as those of `Analisi 1` and `Analisi II` do.
 */
export function nameLikeness(a: Named, b: Named) {
  const first = partsOf(a)
  const second = partsOf(b)
  const conflict = first.numerals.some((numeral, index) => (second.numerals[index] ?? numeral) !== numeral)
  if (conflict || first.words.length === 0 || second.words.length === 0) return 0
  return Math.max(
    countStarting(first.words, second.words) / first.words.length,
    countStarting(second.words, first.words) / second.words.length
  )
}

/** `Analisi 1` is similar to `Analisi matematica I`, and so is any name to itself. */
export const areSimilar = (a: Named, b: Named) => keyOf(a) === keyOf(b) || nameLikeness(a, b) === 1
