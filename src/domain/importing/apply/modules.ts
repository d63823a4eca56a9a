// A list may print an exam and then its modules, which would count it twice.
import { CREDITS_RANGE } from '../../exams/exam'
import { fold } from '../../text'
import { readCredits } from '../cells/credits'
import { readResult } from '../cells/results'
import type { ListRow } from './rowTexts'

/** Where a name has the word for a module, or -1. */
const markOf = ({ texts }: ListRow) => texts.name.search(/\bmod(?:ul[oe]\b|\.)/i)

/** `Fisica mod. 1` is no part of `Chimica`, whatever their credits. */
const isPartOf = (exam: ListRow, part: ListRow) =>
  fold(exam.texts.name).includes(
    fold(part.texts.name.slice(0, markOf(part))).replace(/^[^a-z]+|[^a-z]{1,5}$/g, '')
  )

const creditsOf = ({ texts }: ListRow) => readCredits(texts.credits) ?? NaN

/** The rows that call themselves modules, and share out the credits of the passed exam above them. */
export function modulesOf(rows: ListRow[]) {
  const groups: { exam: ListRow; parts: ListRow[] }[] = []
  for (const row of rows) {
    if (markOf(row) !== -1) groups.at(-1)?.parts.push(row)
    else groups.push({ exam: row, parts: [] })
  }
  const sharedOut = groups.filter(
    ({ exam, parts }) =>
      parts.length > 1 &&
      parts.length <= CREDITS_RANGE.max &&
      readResult(exam.texts.result).kind !== 'notPassed' &&
      parts.reduce((sum, part) => sum + creditsOf(part), 0) === creditsOf(exam) &&
      parts.every((part) => isPartOf(exam, part)) &&
      // Modules that were sat on days of their own are exams.
      parts.every(({ texts }) => !texts.date || texts.date === exam.texts.date)
  )
  return new Set(sharedOut.flatMap(({ parts }) => parts))
}
