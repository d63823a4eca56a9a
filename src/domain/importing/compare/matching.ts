import type { ExamDetails } from '../../exams/exam'
import { nameKey, THESIS } from '../../exams/examMatching'
import { memoize } from '../../memoize'
import { withoutCode } from '../cells/courseCode'

type Named = Pick<ExamDetails, 'name'>

export const examKey = memoize(({ name }: Named) => nameKey(withoutCode(name)))

const EMPTY_WORDS = /^(?:d[ae]l+[aeo]?|dei|degli|al+[aeo]?|agli|nel+[aeo]?|per|con|gli|and|the|for)$/

/** This much of a word is enough to know `Micro` for `Microeconomia`. */
const STEM_LENGTH = 5

const stemsOf = memoize((named: Named) =>
  (
    examKey(named)
      .replace(THESIS, 'tesi')
      .match(/\p{L}{3,}/gu) ?? []
  )
    .filter((word) => !EMPTY_WORDS.test(word))
    .map((word) => word.slice(0, STEM_LENGTH))
)

const numeralsOf = (named: Named) => examKey(named).replace(/\D/g, '')

/** The numeral is tried first, so that `Analisi 2` goes to `Analisi matematica II` and not to `I`. */
export const SHARED_WORD = [(named: Named) => stemsOf(named).map((stem) => stem + numeralsOf(named)), stemsOf]

/** No record has more exams that share a word, and trying them all in a long list would take quadratic time. */
const MOST_TRIED = 30

/**
 * Pairs rows with the free items that share a key with them and that `fit` them, one for one and in order.
 * It takes those items out of `free`.
 */
export function pairUp<Row, Item>(
  rows: readonly Row[],
  free: Set<Item>,
  keysOfRow: (row: Row) => readonly string[],
  keysOfItem: (item: Item) => readonly string[],
  fit: (row: Row, item: Item) => boolean = () => true
) {
  const pairs = new Map<Row, Item>()
  if (rows.length === 0) return pairs
  const stacks = new Map<string, Item[]>()
  for (const item of [...free].reverse())
    for (const key of keysOfItem(item)) if (!stacks.get(key)?.push(item)) stacks.set(key, [item])

  for (const row of rows)
    for (const key of keysOfRow(row)) {
      const stack = stacks.get(key) ?? []
      const unfit: Item[] = []
      while (stack.length > 0 && unfit.length < MOST_TRIED && !pairs.has(row)) {
        const item = stack.pop()!
        if (free.has(item) && !fit(row, item)) unfit.unshift(item)
        else if (free.delete(item)) pairs.set(row, item)
      }
      stack.push(...unfit)
    }
  return pairs
}
