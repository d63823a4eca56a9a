import { areSimilar, nameKey } from '../../exams/examMatching'
import { fold } from '../../text'
import type { Answers } from '../answers'
import { isResult } from '../cells/cellKinds'
import { readCredits } from '../cells/credits'
import { PART_OF_EXAM } from '../cells/headings'
import { isGrade, readResult } from '../cells/results'
import { hasResult, type ListRow, type RowTexts } from './rowTexts'

const INTEGRATED = /\bc\. ?i\b|\(ci\)|\bcorso integrato\b/

/** No integrated course has more, and the bound keeps the search short. */
const MOST_CREDITS = 60

const creditsOf = ({ texts }: ListRow) => readCredits(texts.credits) || NaN

/** Finds the exams whose credits the rows below them add up to, where a name marks those as its parts. */
export function examsWithParts(rows: ListRow[], answer: Answers['parts']) {
  const names = rows.map(({ texts }) => fold(texts.name))
  const gradedTwice: ListRow[] = []
  const uncounted: ListRow[] = []
  for (let index = 0; index < rows.length; index++) {
    const whole = rows[index]!
    const name = names[index]!
    const isPart = (other: string) => INTEGRATED.test(`${name} ${other}`) || PART_OF_EXAM.test(other)
    let [end, sum] = [index + 1, 0]
    while (rows[end] && sum < Math.min(creditsOf(whole), MOST_CREDITS) && isPart(names[end]!))
      sum += creditsOf(rows[end++]!)
    const parts = rows.slice(index + 1, end)
    if (sum !== creditsOf(whole) || parts.length < 2 || PART_OF_EXAM.test(name)) continue
    // Where only the exam or only its parts have a result, that side counts.
    const counted = !parts.some(hasResult) ? 'whole' : hasResult(whole) ? answer : 'parts'
    if (hasResult(whole) && parts.some(hasResult)) gradedTwice.push(whole)
    uncounted.push(...(counted === 'whole' ? parts : counted === 'parts' ? [whole] : []))
    index = end - 1
  }
  return { gradedTwice, uncounted }
}

/** Finds the rows that say just what an earlier one says, as when screenshots overlap or a table is pasted twice. */
export function repeatsOf(rows: ListRow[], keyOf: (row: ListRow) => string) {
  const seen = new Set<string>()
  const isRepeat = (row: ListRow) => {
    const key = [keyOf(row), row.texts.date, row.texts.credits, row.texts.result].join('\n')
    return isResult(row.texts.result) && (seen.has(key) || !seen.add(key))
  }
  return new Set(rows.filter(isRepeat))
}

/** A table may list an exam's modules under its name, but they are recorded on one day or differ in credits. */
const mayBeRetake = (a: RowTexts, b: RowTexts) =>
  a.credits === b.credits && a.date !== b.date && [a, b].every(({ result }) => isGrade(readResult(result)))

/** One name with two results is a retake or two modules, and two similar names with the same values may be one exam. */
export function doubtNamesakes(passes: ListRow[], isTable: boolean) {
  const byName = new Map<string, ListRow>()
  const byValues = new Map<string, ListRow>()
  for (const row of passes) {
    const { texts } = row
    const name = nameKey(texts.name)
    const values = !isTable && texts.date && [texts.date, texts.credits, texts.result].join('\n')
    const namesake = name ? byName.get(name) : undefined
    const twin = values ? byValues.get(values) : undefined
    const earlier = namesake
      ? (!isTable || mayBeRetake(namesake.texts, texts)) && namesake
      : twin && areSimilar(twin.texts, texts) && twin
    if (earlier && (!earlier.doubt || earlier.doubt.proposal))
      earlier.doubt = { reason: 'namesake', context: row.raw }
    byName.set(name, row)
    if (values) byValues.set(values, row)
  }
}
